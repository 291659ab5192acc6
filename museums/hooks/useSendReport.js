import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useExclusiveAction } from '../../common/hooks/useExclusiveAction.js';
import { useServices } from '../../common/hooks/useServices.js';
import { createMailUrl } from '../../common/rules/externalUrls.js';
import { REPORT_EMAIL } from '../../common/services/config.js';
import { showToast } from '../../common/stores/toastStore.js';
import { createReportMessage } from '../rules/report.js';
import { useDatasetStore } from '../stores/datasetStore.js';

/** Resolves to false if no recipient is configured or no app handles `mailto:`. */
async function openMailComposer(message) {
  if (!REPORT_EMAIL) return false;
  try {
    await Linking.openURL(createMailUrl({ recipient: REPORT_EMAIL, ...message }));
    return true;
  } catch {
    return false;
  }
}

/** The share sheet has no recipient field, so the text names the address. */
function createSharedText({ subject, body }) {
  return { title: subject, message: REPORT_EMAIL ? `Send to: ${REPORT_EMAIL}\n\n${body}` : body };
}

/**
 * Returns `{ sendReport, isSending, submittedReport }`. `submittedReport` is the last
 * `{ category, details }` passed to another app, which does not tell whether the user sent it.
 */
export function useSendReport(museum) {
  const { shareText } = useServices();
  const dataVersion = useDatasetStore((state) => state.dataset.dataVersion);
  const [submittedReport, setSubmittedReport] = useState(null);

  const [sendReport, isSending] = useExclusiveAction(async (report) => {
    const message = createReportMessage({ museum, dataVersion, ...report });
    try {
      const isComposerOpen = await openMailComposer(message);
      if (!isComposerOpen) await shareText(createSharedText(message));
      setSubmittedReport(report);
    } catch {
      showToast("The report couldn't be opened in another app. Your text is still here.");
    }
  });

  return { sendReport, isSending, submittedReport };
}
