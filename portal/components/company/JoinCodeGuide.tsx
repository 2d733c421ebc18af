import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useReplaceJoinCode } from '@/hooks/company/useCompany';
import { RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';

const JOIN_STEPS = [
  'Send the code or link to your crew, or put the QR code up in the office.',
  'Each request shows you the seafarer’s name and e-mail address.',
  'Activate it to read their profile, documents and sea time, until they leave.',
];

export function JoinCodeGuide(): ReactElement {
  const replaceCode = useReplaceJoinCode();
  return (
    <div className="grid gap-4 lg:grid-cols-[3fr_2fr]">
      <Card title="How seafarers join">
        <ol className="space-y-3">
          {JOIN_STEPS.map((step, index) => (
            <li key={step} className="flex items-center gap-3">
              <b className="flex size-8 shrink-0 items-center justify-center bg-inset">{index + 1}</b>
              {step}
            </li>
          ))}
        </ol>
      </Card>
      <Card title="Requests from strangers?">
        <p className="leading-6 text-muted">
          Replace the code. The old one stops working, and your members stay.
        </p>

        <Button
          variant="secondary"
          icon={RefreshCw}
          label="Replace code"
          className="mt-auto self-start"
          isBusy={replaceCode.isBusy}
          onClick={() => replaceCode.runAction()}
        />
      </Card>
    </div>
  );
}
