export const reference = {
  resources: {
    helpSection: 'Who can help',
    organizations: {
      ISWAN: 'Free, confidential help for seafarers and their families, day and night',
      ITF: 'Union inspectors for unpaid wages, contracts and abandonment',
      IMO: 'The STCW rules on training and certificates',
    },
    introduction:
      'Your main rights under the Maritime Labour Convention (MLC 2006), in short. Your flag state or your contract may give you more.',
    rights: {
      recruitment: {
        heading: 'No fees for a job',
        text: 'No agency may charge you for finding work, or keep a blacklist. You pay only for your passport, seaman’s book and statutory medical certificate. The shipowner pays for visas.',
      },
      agreement: {
        heading: 'A written agreement',
        text: 'You may read your employment agreement and take advice before you sign. You keep a signed original, and get a record of your service that says nothing about your wages or performance.',
      },
      wages: {
        heading: 'Wages every month',
        text: 'You are paid at least monthly, with an account of payments, and may send part or all of your pay home.',
      },
      rest: {
        heading: 'Rest and leave',
        text: 'You get at least 10 hours of rest in any 24 hours and 77 in any 7 days, and earn at least 2.5 days of paid leave a month.',
      },
      repatriation: {
        heading: 'Going home',
        text: 'You are repatriated at no cost when your contract ends. You should not serve more than 11 months on board at a stretch.',
      },
      care: {
        heading: 'Food and medical care',
        text: 'Food, drinking water and medical care on board are free, and you may see a doctor in port.',
      },
      complaints: {
        heading: 'Complaints',
        text: 'You may complain on board, to the flag state or to an inspector in port, and may not be punished for it.',
      },
    },
  },
  legal: {
    terms: {
      title: 'Terms of use',
      sections: {
        service: {
          heading: 'The service',
          text: 'Berthbook keeps a seafarer’s profile, documents and sea service, and connects seafarers with companies that hire. It is not an employer or a crewing agency, and is not a party to any contract that you make.',
        },
        records: {
          heading: 'Your records',
          text: 'Enter only true details and your own documents, and keep your password to yourself. What you enter stays yours. Keep your original papers: a scan does not replace them.',
        },
        estimates: {
          heading: 'Reminders and estimates',
          text: 'Reminders and sea-time figures come from the dates that you enter. They are a help, not a ruling: your maritime authority decides what counts.',
        },
        companies: {
          heading: 'Companies',
          text: 'A company may use seafarers’ records only for crewing, may post only real vacancies, and may never ask a seafarer for a fee. The operator of this service approves each company and may suspend it.',
        },
        ending: {
          heading: 'Leaving',
          text: 'A seafarer can leave a company, or ask for deletion, at any time.',
        },
      },
    },
    privacy: {
      title: 'Privacy notice',
      sections: {
        stored: {
          heading: 'What is stored',
          text: 'Your e-mail address, a hash of your password, and what you enter: profile, documents and scans, sea service, memberships, applications and messages. Location and camera details are removed from pictures. There are no advertisements and no tracking.',
        },
        access: {
          heading: 'Who sees it',
          text: 'A company sees your record only while your membership in it is active. A request to join, which applying for its job also sends, shows it your name and e-mail address. After you leave, it keeps your name, your messages with it, the outcome of your applications, and anything that it downloaded earlier. It never sees your other memberships or applications. The operator of this service runs the servers that hold your data.',
        },
        transit: {
          heading: 'On the way, and on your device',
          text: 'Data is encrypted in transit. Push notifications pass through Apple or Google and name only the company. Your own device keeps a copy for offline use until you sign out. A shared computer keeps nothing after you close the tab, except scans that are not sent yet.',
        },
        control: {
          heading: 'Your control',
          text: 'In Settings a seafarer can download everything or request deletion. Companies then lose access at once, and your records and scans are erased after {{days}} days. The operator’s backups keep them until those backups expire.',
        },
      },
    },
  },
};
