/** The official site of each portal. References only: the app is linked to none of them. */
export const OFFICIAL_SOURCES = {
  ssc: { host: 'ssc.gov.in', group: 'jobs' },
  upsc: { host: 'upsc.gov.in', group: 'jobs' },
  rrb: { host: 'rrbapply.gov.in', group: 'jobs' },
  ibps: { host: 'ibps.in', group: 'jobs' },
  sbi: { host: 'sbi.bank.in', group: 'jobs' },
  neet: { host: 'neet.nta.nic.in', group: 'admissions' },
  jeeMain: { host: 'jeemain.nta.nic.in', group: 'admissions' },
  cuet: { host: 'cuet.nta.nic.in', group: 'admissions' },
  passport: { host: 'passportindia.gov.in', group: 'documents' },
  pan: { host: 'utiitsl.com', group: 'documents' },
} as const;

export type OfficialSourceId = keyof typeof OFFICIAL_SOURCES;
export type OfficialSourceGroup = (typeof OFFICIAL_SOURCES)[OfficialSourceId]['group'];

export function getOfficialUrl(sourceId: OfficialSourceId): string {
  return `https://${OFFICIAL_SOURCES[sourceId].host}`;
}
