import { Button, ButtonAnchor } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/auth/useSession';
import { useQrCodeUrl } from '@/hooks/company/useQrCodeUrl';
import { useCopyText } from '@/hooks/useCopyText';
import { buildJoinLink, formatJoinCode } from '@berthbook/domain/rules/join-code';
import { Copy, Download, Link2 } from 'lucide-react';
import type { ReactElement } from 'react';

export function JoinCodeCard(): ReactElement {
  const { account } = useSession();
  const joinCode = formatJoinCode(account.joinCode);
  const joinLink = buildJoinLink(window.location.origin, account.joinCode);
  const qrCodeUrl = useQrCodeUrl(joinLink);
  const copyText = useCopyText();

  return (
    <section className="navy-block flex flex-wrap items-center justify-between gap-8 p-6 md:p-10">
      <div className="min-w-0">
        <dl>
          <Text as="dt" variant="label" className="text-gold">
            Code
          </Text>
          <dd className="mb-6 mt-1 select-all text-4xl font-bold sm:tracking-widest">{joinCode}</dd>
          <Text as="dt" variant="label" className="text-gold">
            Link
          </Text>
          <dd className="mb-8 mt-1 select-all text-base">{joinLink}</dd>
        </dl>
        <div className="flex flex-wrap gap-2">
          <Button icon={Copy} label="Copy code" onClick={() => copyText(joinCode, 'Code copied')} />
          <Button
            variant="secondary"
            icon={Link2}
            label="Copy link"
            onClick={() => copyText(joinLink, 'Link copied')}
          />
          <ButtonAnchor
            variant="secondary"
            icon={Download}
            label="Download QR code"
            href={qrCodeUrl}
            download={`join-code-${joinCode}.png`}
          />
        </div>
      </div>
      <div className="size-60">{qrCodeUrl && <img src={qrCodeUrl} alt="QR code of the join link" />}</div>
    </section>
  );
}
