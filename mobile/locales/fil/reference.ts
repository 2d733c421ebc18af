export const reference = {
  resources: {
    helpSection: 'Sino ang makakatulong',
    organizations: {
      ISWAN: 'Libre at kumpidensyal na tulong sa mga marino at kanilang pamilya, araw at gabi',
      ITF: 'Mga inspektor ng unyon para sa hindi nabayarang sahod, kontrata at pag-abandona',
      IMO: 'Mga patakaran ng STCW sa training at mga certificate',
    },
    introduction:
      'Buod ng mga pangunahin mong karapatan sa ilalim ng Maritime Labour Convention (MLC 2006). Maaaring higit pa rito ang ibigay ng flag state o ng kontrata mo.',
    rights: {
      recruitment: {
        heading: 'Walang bayad para sa trabaho',
        text: 'Bawal maningil ang ahensya sa paghahanap ng trabaho para sa iyo, o magkaroon ng blacklist. Pasaporte, seaman’s book at medical certificate na hinihingi ng batas lang ang babayaran mo. Sagot ng may-ari ng barko ang visa.',
      },
      agreement: {
        heading: 'Nakasulat na kontrata',
        text: 'Puwede mong basahin ang kontrata at humingi ng payo bago pumirma. Sa iyo ang isang pirmadong orihinal, at bibigyan ka ng record ng serbisyo na walang binabanggit tungkol sa sahod o kalidad ng trabaho mo.',
      },
      wages: {
        heading: 'Sahod buwan-buwan',
        text: 'Sasahod ka nang hindi bababa sa isang beses bawat buwan, may kasamang payslip, at puwede mong ipadala sa pamilya ang bahagi o ang lahat nito.',
      },
      rest: {
        heading: 'Pahinga at bakasyon',
        text: 'May pahinga kang hindi bababa sa 10 oras sa alinmang 24 na oras at 77 oras sa alinmang 7 araw, at hindi bababa sa 2.5 araw na bayad na bakasyon bawat buwan.',
      },
      repatriation: {
        heading: 'Pag-uwi',
        text: 'Pauuwiin ka nang walang gastos kapag natapos ang kontrata mo. Hindi ka dapat lumampas sa 11 buwang tuloy-tuloy sa barko.',
      },
      care: {
        heading: 'Pagkain at pagpapagamot',
        text: 'Libre ang pagkain, inuming tubig at pagpapagamot sa barko, at puwede kang magpatingin sa doktor sa puwerto.',
      },
      complaints: {
        heading: 'Mga reklamo',
        text: 'Puwede kang magreklamo sa barko, sa flag state o sa inspektor sa puwerto, at hindi ka puwedeng parusahan dahil dito.',
      },
    },
  },
  legal: {
    terms: {
      title: 'Mga tuntunin',
      sections: {
        service: {
          heading: 'Ang serbisyo',
          text: 'Itinatabi ng Berthbook ang profile, mga dokumento at sea service ng marino, at iniuugnay ang mga marino sa mga kumpanyang kumukuha ng crew. Hindi ito employer o manning agency, at hindi ito partido sa anumang kontratang papasukin mo.',
        },
        records: {
          heading: 'Ang iyong mga record',
          text: 'Totoong detalye at sarili mong mga dokumento lang ang ilagay, at huwag ibigay sa iba ang password mo. Mananatiling sa iyo ang inilalagay mo. Itago ang mga orihinal mong papeles: hindi kapalit ng mga ito ang scan.',
        },
        estimates: {
          heading: 'Mga paalala at tantiya',
          text: 'Batay sa mga petsang inilagay mo ang mga paalala at kuwenta ng sea time. Gabay lang ang mga ito, hindi opisyal na pasya: ang maritime authority mo ang magpapasya kung ano ang bibilangin.',
        },
        companies: {
          heading: 'Mga kumpanya',
          text: 'Para sa crewing lang puwedeng gamitin ng kumpanya ang mga record ng marino, totoong bakante lang ang puwede nitong i-post, at hindi ito kailanman puwedeng maningil sa marino. Ang operator ng serbisyong ito ang nag-aapruba sa bawat kumpanya at maaari niya itong suspindihin.',
        },
        ending: {
          heading: 'Pag-alis',
          text: 'Puwedeng umalis sa kumpanya o magpabura ng data ang marino anumang oras.',
        },
      },
    },
    privacy: {
      title: 'Abiso sa privacy',
      sections: {
        stored: {
          heading: 'Ano ang itinatabi',
          text: 'Ang iyong e-mail address, hash ng password, at ang mga inilalagay mo: profile, mga dokumento at scan, sea service, mga membership, application at mensahe. Inaalis sa mga larawan ang lokasyon at detalye ng camera. Walang patalastas at walang tracking.',
        },
        access: {
          heading: 'Sino ang nakakakita',
          text: 'Nakikita lang ng kumpanya ang record mo habang aktibo ang membership mo roon. Ipinapakita ng request na sumali, na ipinapadala rin kapag nag-apply ka sa trabaho nito, ang iyong pangalan at e-mail address. Pag-alis mo, mananatili sa kumpanya ang pangalan mo, ang usapan ninyo, ang resulta ng mga application mo, at anumang na-download na nito. Hindi nito kailanman nakikita ang iba mong membership o application. Ang operator ng serbisyong ito ang nagpapatakbo ng mga server na may hawak ng data mo.',
        },
        transit: {
          heading: 'Habang ipinapadala, at sa device mo',
          text: 'Naka-encrypt ang data habang ipinapadala. Dumaraan sa Apple o Google ang mga push notification at pangalan lang ng kumpanya ang binabanggit. May kopya sa sarili mong device para magamit offline hanggang mag-sign out ka. Walang naiiwan sa shared na computer pagkasara ng tab, maliban sa mga scan na hindi pa naipapadala.',
        },
        control: {
          heading: 'Ikaw ang may kontrol',
          text: 'Sa Settings, puwedeng i-download ng marino ang lahat o ipabura ito. Kapag ipinabura, agad na mawawalan ng access ang mga kumpanya, at buburahin ang iyong mga record at scan pagkalipas ng {{days}} araw. Mananatili ang mga ito sa mga backup ng operator hanggang mag-expire ang mga backup na iyon.',
        },
      },
    },
  },
};
