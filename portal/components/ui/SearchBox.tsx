import { LIMITS } from '@berthbook/domain/limits';
import { Search } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Input } from './Input';

const DEBOUNCE_DELAY_MS = 200;

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_DELAY_MS);

  function handleTextChange(text: string): void {
    setTypedText(text);
    reportChange(text);
  }

  function handleBlur(): void {
    reportChange.flush();
    setTypedText(null);
  }

  return (
    <div className="w-full max-w-lg">
      <Input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.lineLength}
        value={typedText ?? value}
        onChange={({ target }) => handleTextChange(target.value)}
        onBlur={handleBlur}
        accessory={<Search size={18} />}
      />
    </div>
  );
}
