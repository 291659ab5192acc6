import { z } from 'zod';
import { countCharacters } from '../../common/rules/text.js';
import { formatLocality } from './museumText.js';

export const MAX_REPORT_LENGTH = 1000;
export const REPORT_CATEGORY_LABELS = {
  hours: 'Hours',
  address: 'Address',
  benefits: 'Benefits',
  closed: 'Closed',
  other: 'Other',
};

export const reportSchema = z.object({
  category: z.enum(Object.keys(REPORT_CATEGORY_LABELS), "Choose what's wrong."),
  details: z
    .string()
    .refine(
      (details) => countCharacters(details) <= MAX_REPORT_LENGTH,
      `Shorten this to ${MAX_REPORT_LENGTH} characters or fewer.`,
    ),
});

/** Returns the `{ subject, body }` of a report. It holds nothing about the user. */
export function createReportMessage({ museum, dataVersion, category, details }) {
  const summary = [
    `Museum: ${museum.name}, ${formatLocality(museum)}`,
    `Problem: ${REPORT_CATEGORY_LABELS[category]}`,
    `Museum ID: ${museum.id}`,
    `Data version: ${dataVersion}`,
  ].join('\n');
  return {
    subject: `Rotunda report: ${museum.name}`,
    body: [details.trim(), summary].filter(Boolean).join('\n\n'),
  };
}
