import { z } from 'zod';
import { countCharacters } from '../../common/rules/text.js';
import { formatLocality } from './museumText.js';

export const MAX_REPORT_LENGTH = 1000;
export const REPORT_CATEGORIES = {
  hours: { label: 'Hours', icon: 'time-outline' },
  address: { label: 'Address', icon: 'location-outline' },
  benefits: { label: 'Benefits', icon: 'ticket-outline' },
  closed: { label: 'Closed', icon: 'lock-closed-outline' },
  other: { label: 'Other', icon: 'chatbubble-outline' },
};

export const reportSchema = z.object({
  category: z.enum(Object.keys(REPORT_CATEGORIES), "Choose what's wrong."),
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
    `Problem: ${REPORT_CATEGORIES[category].label}`,
    `Museum ID: ${museum.id}`,
    `Data version: ${dataVersion}`,
  ].join('\n');
  return {
    subject: `Rotunda report: ${museum.name}`,
    body: [details.trim(), summary].filter(Boolean).join('\n\n'),
  };
}
