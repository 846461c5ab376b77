export interface DemoDistrict {
  name: string;
  /** Typical sale price of a flat, in roubles per square metre. */
  pricePerArea: number;
  /** Pairs of a street and its nearest metro station. */
  streets: [street: string, metroStation: string | null][];
}

export const CITY_DISTRICTS: DemoDistrict[] = [
  {
    name: 'Khamovniki',
    pricePerArea: 285_000,
    streets: [
      ['Usacheva St', 'Sportivnaya'],
      ['Efremova St', 'Frunzenskaya'],
      ['Komsomolsky Ave', 'Park Kultury'],
      ['Plyushchikha St', 'Smolenskaya'],
    ],
  },
  {
    name: 'Presnensky',
    pricePerArea: 270_000,
    streets: [
      ['Shmitovsky Dr', 'Ulitsa 1905 Goda'],
      ['Malaya Gruzinskaya St', 'Krasnopresnenskaya'],
      ['Mantulinskaya St', 'Vystavochnaya'],
    ],
  },
  {
    name: 'Arbat',
    pricePerArea: 390_000,
    streets: [
      ['Sivtsev Vrazhek Ln', 'Kropotkinskaya'],
      ['Povarskaya St', 'Arbatskaya'],
    ],
  },
  {
    name: 'Tverskoy',
    pricePerArea: 360_000,
    streets: [
      ['Lesnaya St', 'Belorusskaya'],
      ['Fadeeva St', 'Mayakovskaya'],
    ],
  },
  {
    name: 'Zamoskvorechye',
    pricePerArea: 320_000,
    streets: [
      ['Pyatnitskaya St', 'Novokuznetskaya'],
      ['Bakhrushina St', 'Paveletskaya'],
    ],
  },
  {
    name: 'Basmanny',
    pricePerArea: 265_000,
    streets: [
      ['Pokrovka St', 'Kitay-Gorod'],
      ['Bakuninskaya St', 'Baumanskaya'],
    ],
  },
  {
    name: 'Tagansky',
    pricePerArea: 255_000,
    streets: [
      ['Taganskaya St', 'Marksistskaya'],
      ['Rabochaya St', 'Rimskaya'],
    ],
  },
  {
    name: 'Dorogomilovo',
    pricePerArea: 280_000,
    streets: [
      ['Kutuzovsky Ave', 'Kutuzovskaya'],
      ['Studencheskaya St', 'Studencheskaya'],
    ],
  },
  {
    name: 'Ramenki',
    pricePerArea: 245_000,
    streets: [
      ['Michurinsky Ave', 'Ramenki'],
      ['Mosfilmovskaya St', 'Lomonosovsky Prospekt'],
    ],
  },
  {
    name: 'Sokol',
    pricePerArea: 230_000,
    streets: [
      ['Alabyana St', 'Sokol'],
      ['Novopeschanaya St', 'Sokol'],
    ],
  },
  {
    name: 'Sokolniki',
    pricePerArea: 225_000,
    streets: [
      ['Rusakovskaya St', 'Sokolniki'],
      ['Stromynka St', 'Sokolniki'],
    ],
  },
  {
    name: 'Danilovsky',
    pricePerArea: 220_000,
    streets: [
      ['Avtozavodskaya St', 'Avtozavodskaya'],
      ['Mytnaya St', 'Tulskaya'],
    ],
  },
  {
    name: 'Akademichesky',
    pricePerArea: 215_000,
    streets: [
      ['Profsoyuznaya St', 'Akademicheskaya'],
      ['Vavilova St', 'Leninsky Prospekt'],
    ],
  },
  {
    name: 'Strogino',
    pricePerArea: 190_000,
    streets: [
      ['Tallinskaya St', 'Strogino'],
      ['Isakovskogo St', 'Strogino'],
    ],
  },
  {
    name: 'Izmailovo',
    pricePerArea: 170_000,
    streets: [
      ['Pervomayskaya St', 'Izmailovskaya'],
      ['Sirenevy Blvd', 'Shchyolkovskaya'],
    ],
  },
  {
    name: 'Maryino',
    pricePerArea: 155_000,
    streets: [
      ['Lyublinskaya St', 'Maryino'],
      ['Pererva St', 'Bratislavskaya'],
    ],
  },
];

/** Houses and land are here. */
export const SUBURBAN_DISTRICTS: DemoDistrict[] = [
  {
    name: 'Vnukovo',
    pricePerArea: 150_000,
    streets: [
      ['Sosnovaya St', null],
      ['Serafimovicha St', null],
    ],
  },
  {
    name: 'Troitsk',
    pricePerArea: 115_000,
    streets: [
      ['Beryozovaya St', null],
      ['Ozyornaya St', null],
    ],
  },
  {
    name: 'Kurkino',
    pricePerArea: 175_000,
    streets: [
      ['Landyshevaya St', null],
      ['Yurovskaya St', null],
    ],
  },
];
