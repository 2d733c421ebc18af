import { FactList } from '@/components/ui/FactList';
import { PanelSection } from '@/components/ui/PanelSection';
import { formatDate } from '@berthbook/domain/dates/date-text';
import type { SeafarerRecord } from '@berthbook/domain/schemas/crew';
import type { ReactElement } from 'react';

function ContactLink({ scheme, address }: { scheme: 'tel' | 'mailto'; address: string }): ReactElement {
  return (
    <a href={`${scheme}:${address}`} className="text-link hover:underline">
      {address}
    </a>
  );
}

export function ProfileSection({ record: { profile, email } }: { record: SeafarerRecord }): ReactElement {
  const { summary, dob, availableFrom, phone, nextOfKin } = profile;
  return (
    <>
      {summary && (
        <p dir="auto" className="whitespace-pre-line leading-6">
          {summary}
        </p>
      )}
      <PanelSection title="Personal details">
        <FactList
          valuesByLabel={{
            Nationality: profile.nationality,
            'Date of birth': dob && formatDate(dob),
            'Home port': profile.homePort,
            'Nearest airport': profile.nearestAirport,
            'Available from': availableFrom && formatDate(availableFrom),
            Languages: profile.languages.join(', '),
            'E-mail': <ContactLink scheme="mailto" address={email} />,
            Phone: phone && <ContactLink scheme="tel" address={phone} />,
          }}
        />
      </PanelSection>
      <PanelSection title="Next of kin">
        <FactList
          valuesByLabel={{
            Name: nextOfKin?.name,
            Phone: nextOfKin && <ContactLink scheme="tel" address={nextOfKin.phone} />,
          }}
        />
      </PanelSection>
    </>
  );
}
