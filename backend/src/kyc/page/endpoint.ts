import { type KycPhotos, parseIdDetails, Refusal } from '@phusa/core';
import { z } from 'zod';
import { enforceRateLimit } from '../../auth/rateLimit';
import type { FunctionsContext } from '../../context';
import type { Endpoint } from '../../functions/types';
import { storeIdDetails } from '../application';
import {
  getIdDetailsDrafts,
  type IdDetailsText,
  isIdNumberClaimed,
  readPhotos,
} from '../documents';
import type { PageProblem } from './messages';
import { CONTENT_SECURITY_POLICY, renderPage } from './renderPage';
import { findTokenOwner } from './token';

type PageReply = { problem?: PageProblem; photos?: KycPhotos; draft?: IdDetailsText };

/** Bounds how many ID numbers one account can test for being registered. */
const MAX_ID_LOOKUPS_PER_HOUR = 10;

const textSchema = z.object({ idNumber: z.string().max(40), birthDate: z.string().max(40) });

/** `details` submits the form and `draft` saves its text. With neither, the page asks for its content. */
const requestSchema = z.object({
  token: z.string(),
  details: textSchema.nullish(),
  draft: textSchema.nullish(),
});

/** Serves the embedded eKYC page on GET, and answers its requests on POST. */
export const kycPage: Endpoint = async (context, request, response) => {
  response.set({
    'cache-control': 'no-store',
    'content-security-policy': CONTENT_SECURITY_POLICY,
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  if (request.method === 'GET') {
    response.type('html').send(renderPage(request.query.locale === 'en' ? 'en' : 'vi'));
    return;
  }
  const reply = await answerPageRequest(context, request.body);
  response.status(reply.problem === 'Expired' ? 403 : 200).json(reply);
};

export async function answerPageRequest(
  context: FunctionsContext,
  body: unknown,
): Promise<PageReply> {
  const { data: request } = requestSchema.safeParse(body);
  const user = request ? await findTokenOwner(context, request.token) : null;
  if (!request || !user) {
    return { problem: 'Expired' };
  }
  const draftRef = getIdDetailsDrafts(context.db).doc(user.id);
  if (request.draft) {
    await draftRef.set(request.draft);
    return {};
  }
  if (!request.details) {
    const [photos, draft] = await Promise.all([readPhotos(context.db, user.id), draftRef.get()]);
    return { photos, draft: draft.data() };
  }
  try {
    return await submitDetails(context, user.id, request.details);
  } catch (error) {
    if (error instanceof Refusal) {
      return { problem: error.code === 'RateLimited' ? 'RateLimited' : 'Expired' };
    }
    throw error;
  }
}

async function submitDetails(
  context: FunctionsContext,
  userId: string,
  input: IdDetailsText,
): Promise<PageReply> {
  const parsed = parseIdDetails(input, context.clock.now());
  if ('problem' in parsed) {
    return parsed;
  }
  await enforceRateLimit(context, ['idLookup', userId], MAX_ID_LOOKUPS_PER_HOUR);
  if (await isIdNumberClaimed(context, parsed.details.idNumber)) {
    return { problem: 'IdNumberInUse' };
  }
  await storeIdDetails(context, userId, parsed.details);
  return {};
}
