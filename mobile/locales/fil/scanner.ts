export const scanner = {
  scanner: {
    title: 'Mag-scan ng pahina',
    hint: 'Ipasok ang pahina sa loob ng mga sulok',
    pagesAdded_one: '{{count}} pahina ang naidagdag. Handa na sa susunod.',
    pagesAdded_other: '{{count}} na pahina ang naidagdag. Handa na sa susunod.',
    takePhoto: 'Kunan ng litrato',
    torch: 'Flashlight',
    chooseGallery: 'Pumili sa gallery',
    openSettings: 'Buksan ang settings',
    deniedTitle: 'Naka-off ang access sa camera',
    deniedMessage:
      'Kailangan ng Berthbook ang camera para makunan ang mga dokumento mo. Payagan ito sa settings ng phone mo.',
    deniedBrowserMessage:
      'Kailangan ng Berthbook ang camera para makunan ang mga dokumento mo. Pindutin ang icon sa tabi ng address sa browser, payagan ang camera, saka subukan ulit.',
    unavailableTitle: 'Walang magamit na camera',
    unavailableMessage: 'Walang camera ang device na ito, o ginagamit ito ng ibang app.',
    reviewTitle: 'Suriin ang litrato',
    reviewHint: 'I-drag ang mga sulok para i-crop',
    photo: 'Litrato ng pahina',
    retake: 'Ulitin',
    rotate: 'Iikot',
    usePhoto: 'Gamitin',
    addPage: 'Isa pang pahina',
    corners: {
      topLeft: 'Sulok ng crop sa kaliwang itaas',
      topRight: 'Sulok ng crop sa kanang itaas',
      bottomLeft: 'Sulok ng crop sa kaliwang ibaba',
      bottomRight: 'Sulok ng crop sa kanang ibaba',
    },
    move: { up: 'Itaas', down: 'Ibaba', left: 'Ilipat pakaliwa', right: 'Ilipat pakanan' },
  },
  viewer: {
    position: 'Pahina {{number}} ng {{total}}',
    pageFileName: '{{title}} pahina {{number}}',
    previous: 'Nakaraang pahina',
    next: 'Susunod na pahina',
    share: 'I-share',
    zoomIn: 'Palakihin',
    zoomOut: 'Paliitin',
    decodeFailed:
      'Maaaring sira o may password ang file na ito. Gamitin ang I-share para buksan sa ibang app.',
    heicTitle: 'Wala pang preview',
    heicMessage:
      'Hindi maipakita ng browser na ito ang mga litratong HEIC. Lalabas dito ang pahina kapag naka-sync na.',
  },
};
