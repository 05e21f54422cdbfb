/** A phrase tolerates OCR errors. A pattern is for a short word, and sees lowercase text. */
export type CardMarker = string | RegExp;

interface CardDefinition {
  /** ASCII in every language, because portals refuse other file names. */
  fileStem: string;
  /** Enough by itself when it stands as a heading. */
  headings: CardMarker[];
  /** Also found on other documents, so one is never enough. */
  hints: CardMarker[];
}

export const CARD_TYPES = {
  aadhaar: {
    fileStem: 'Aadhaar_card',
    headings: [
      'Unique Identification Authority of India',
      'भारतीय विशिष्ट पहचान प्राधिकरण',
      'मेरा आधार, मेरी पहचान',
      'आम आदमी का अधिकार',
    ],
    hints: ['uidai.gov.in', /aadhaar|आधार/],
  },
  pan: {
    fileStem: 'PAN_card',
    headings: ['Income Tax Department', 'Permanent Account Number', 'आयकर विभाग', 'स्थायी लेखा संख्या'],
    hints: [],
  },
  voterId: {
    fileStem: 'Voter_ID',
    headings: [
      'Election Commission of India',
      'Elector Photo Identity Card',
      'भारत निर्वाचन आयोग',
      'मतदाता फोटो पहचान पत्र',
    ],
    hints: [],
  },
  drivingLicence: {
    fileStem: 'Driving_licence',
    headings: ['Driving Licence', 'चालन अनुज्ञप्ति'],
    hints: [/\bdl\W{0,2}no\b/, /\bmcwg\b/, /\blmv\b/],
  },
  passport: {
    fileStem: 'Passport',
    headings: [/p ?< ?ind.*/],
    hints: [/republic of india|भारत गणराज्य/, /passport|पासपोर्ट/],
  },
  rationCard: {
    fileStem: 'Ration_card',
    // A phrase would also match "Registration Card".
    headings: [/\bration ?card/, /राशन ?कार्ड/],
    hints: ['Civil Supplies', 'खाद्य एवं रसद विभाग', /\bnfsa\b/],
  },
  abha: {
    fileStem: 'ABHA_card',
    headings: ['Ayushman Bharat Health Account'],
    hints: [/\babha ?number/, /आभा ?संख्या/],
  },
  ayushman: {
    fileStem: 'Ayushman_card',
    headings: ['Jan Arogya Yojana', 'आयुष्मान कार्ड', 'जन आरोग्य योजना'],
    hints: [/\bpm\W?jay\b/],
  },
  eShram: {
    fileStem: 'eShram_card',
    headings: [/\be\W?shram( card)?\b/, 'ई-श्रम कार्ड'],
    hints: ['Ministry of Labour', 'Universal Account Number'],
  },
  vehicleRc: {
    fileStem: 'Vehicle_RC',
    headings: [],
    hints: ['Certificate of Registration', 'पंजीकरण प्रमाण पत्र', 'Chassis No', /\bform\W?23a?\b/],
  },
} satisfies Record<string, CardDefinition>;

export type CardType = keyof typeof CARD_TYPES;
export const CARD_TYPE_IDS = Object.keys(CARD_TYPES) as CardType[];
