import { z } from 'zod';

// Values are checked for their type only, so that a story can send the server a bad order.
const optionalNumber = z.number().nullish();
const orderId = z.union([z.string(), z.number()]).transform(String);

function defineNumbers(...keys: string[]) {
  return Object.fromEntries(keys.map(key => [key, optionalNumber]));
}

const actionSchemas = {
  market: z.strictObject({ ...defineNumbers('bid', 'ask', 'last'), size: z.number().optional() }),
  place: z.strictObject({
    id: orderId,
    side: z.string(),
    type: z.string(),
    reduceOnly: z.boolean().optional(),
    ...defineNumbers('qty', 'price', 'trigger', 'trailDistance', 'stopLoss', 'takeProfit'),
  }),
  amend: z.strictObject({
    id: orderId,
    ...defineNumbers('qty', 'price', 'trigger', 'trailDistance', 'stopLoss', 'takeProfit'),
  }),
  cancel: orderId,
  withdraw: z.number(),
  session: z.literal('closed'),
  feed: z.literal('stale'),
  restart: z.literal('gateway'),
  expect: z.strictObject({
    ...defineNumbers('netQty', 'avgPrice', 'balanceVnd', 'equityVnd', 'freeMarginVnd'),
    orders: z
      .record(
        z.string(),
        z.strictObject({
          status: z.string().optional(),
          ...defineNumbers('filledQty', 'openQty', 'price', 'trigger'),
        }),
      )
      .optional(),
  }),
};

const stepSchema = z
  .strictObject({ ...actionSchemas, refused: z.string() })
  .partial()
  .transform(({ refused, ...actions }, context) => {
    const entries = Object.entries(actions);
    if (entries.length !== 1) {
      context.addIssue(`expected exactly one of ${Object.keys(actionSchemas).join(', ')}`);
      return z.NEVER;
    }
    const [[action, argument]] = entries;
    return { action, argument, refused };
  });

const storySchema = z.strictObject({
  name: z.string(),
  balanceVnd: z.int().nonnegative(),
  contract: z
    .strictObject({
      tickSize: z.number().positive(),
      tickValueVnd: z.number().positive(),
      initialMarginVnd: z.int().positive(),
      maintenanceMarginVnd: z.int().positive(),
      feePerLotVnd: z.int().nonnegative(),
      allowsNegativePrices: z.boolean(),
    })
    .partial()
    .nullish(),
  steps: z.array(stepSchema).min(1),
});

export type Story = z.output<typeof storySchema>;

/** Throws an error that names each unknown key or wrong type, with its step. */
export function parseStory(source: unknown): Story {
  const { data, error } = storySchema.safeParse(source);
  if (error) {
    throw new Error(error.issues.map(describeIssue).join('\n'));
  }
  return data;
}

function describeIssue({ path, message }) {
  const [firstKey, stepIndex, ...innerPath] = path;
  const location =
    firstKey === 'steps' && stepIndex !== undefined
      ? [`step ${stepIndex + 1}`, innerPath.join('.')]
      : [path.join('.')];
  return [...location, message].filter(Boolean).join(': ');
}
