import { passRequestSchema } from '../../memberships/rules/cardSchema.js';
import { HttpError } from '../HttpError.js';
import { parseInput } from '../parseInput.js';
import { createPassContent } from './passContent.js';

function assertSignerAvailable(passSigner) {
  if (passSigner?.expiresAt > new Date()) return;
  const message = `The pass signing certificate ${passSigner ? 'has expired' : 'is not configured'}.`;
  throw new HttpError(503, 'PASS_SIGNING_UNAVAILABLE', message);
}

export async function registerPassRoutes(app, { passSigner, rateLimit }) {
  app.post('/pass', { config: { rateLimit } }, (request, reply) => {
    const content = createPassContent(parseInput(passRequestSchema, request.body));
    assertSignerAvailable(passSigner);
    const passFile = passSigner.signPass(content);
    return reply
      .type('application/vnd.apple.pkpass')
      .header('content-disposition', 'attachment; filename="Rotunda.pkpass"')
      .send(passFile);
  });
}
