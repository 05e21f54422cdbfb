import { detectCardType } from '@/domain/detectCardType';

test.each([
  ['aadhaar', 'Unique Identification\nAuthority of India\nAADHAAR'],
  ['aadhaar', 'आधार - आम आदमी का अधिकार'],
  ['pan', 'INCOME TAX DEPARTMENT  GOVT. OF INDIA'],
  ['voterId', "ELECTOR'S PHOTO IDENTITY CARD"],
  ['drivingLicence', 'DRIVING LICENSE'],
  ['passport', 'P<INDSAMPLE<<CANDIDATE<<<<<<<<<<<<<<<<<<<<<<'],
  ['rationCard', 'राशन कार्ड'],
  ['abha', 'Ayushman Bharat Health Account'],
  ['ayushman', 'PM-JAY\nप्रधानमंत्री जन आरोग्य योजना\nABHA Number'],
  ['eShram', 'e-SHRAM Card'],
  ['vehicleRc', 'Certificate of Registration\nChassis No'],
])('detectCardType finds %s in %j', (type, text) => {
  expect(detectCardType([text])).toBe(type);
});

test('detectCardType tolerates OCR errors in a phrase', () => {
  expect(detectCardType(['ELECTI0N COMMlSSION OFINDIA'])).toBe('voterId');
});

test('detectCardType ignores nuktas and joiners', () => {
  expect(detectCardType(['मतदाता \u095eोटो पहचान पत्\u200dर'])).toBe('voterId');
});

test('detectCardType adds up the hints of both sides', () => {
  expect(detectCardType(['DL No. 0000', 'MCWG'])).toBe('drivingLicence');
});

test('detectCardType prefers a heading to a mention of Aadhaar', () => {
  expect(detectCardType(['Ration Card\nAadhaar seeded: yes'])).toBe('rationCard');
});

test.each([
  ['no text', []],
  ['the government heading', ['Government of India\nभारत सरकार']],
  ['the word Aadhaar on both sides', ['Aadhaar आधार', 'Aadhaar']],
  ['a tie', ['Income Tax Department', 'Election Commission of India']],
  ['a sentence that names a card', ['Candidates must bring a driving licence to the exam centre.']],
  ['a request for a photo', ['Paste a passport size photo\nपासपोर्ट आकार की फोटो']],
  ['a registration card', ['Registration Card']],
])('detectCardType returns no type for %s', (_, texts) => {
  expect(detectCardType(texts)).toBeUndefined();
});
