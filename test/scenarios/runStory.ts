import { Refusal } from '@phusa/core';
import { drainGateway, listTestContract, setMarket } from '../support/market';
import { runCommand } from '../support/stack';
import { withdrawAmount } from '../support/transfers';
import { createTestUser } from '../support/users';
import { assertExpectedState } from './expectedState';
import type { Story } from './storyFormat';

/** Runs `story` on a new account and contract. Throws at the first step that differs. */
export async function runStory(story: Story) {
  const [user, contract] = await Promise.all([
    createTestUser({ balanceVnd: story.balanceVnd }),
    listTestContract(story.contract ?? {}, null),
  ]);
  const actions = createActions(user, contract);
  for (const [index, { action, argument, refused }] of story.steps.entries()) {
    try {
      await assertOutcome(actions[action](argument), refused);
    } catch (error) {
      throw new Error(`step ${index + 1} (${action}): ${error.message}`, { cause: error });
    }
  }
}

/** Each action resolves once the gateway has nothing left to do. */
function createActions(user, contract) {
  const { symbol } = contract;
  const getOrderId = createOrderIdMapper();

  async function callAndDrain(name, { id, ...request }) {
    await user.call(name, { ...request, id: getOrderId(id) });
    await drainGateway();
  }

  return {
    market: market => setMarket(contract, market),
    place: request => callAndDrain('placeOrder', { ...request, symbol }),
    amend: request => callAndDrain('amendOrder', request),
    cancel: id => callAndDrain('cancelOrder', { id }),
    withdraw: amountVnd => withdrawAmount(user, amountVnd).then(drainGateway),
    session: () => runCommand('setSessionOpen', { symbol, isOpen: false }),
    feed: () => runCommand('setFeedCut', { symbol, isCut: true }),
    restart: () => runCommand('restartGateway'),
    expect: expected => assertExpectedState(expected, { user, contract, getOrderId }),
  };
}

/** A story may name an order anything, while the server takes only letters, digits and hyphens. */
function createOrderIdMapper() {
  const names: string[] = [];
  return (storyId: string) => {
    const [, name, legSuffix = ''] = storyId.match(/^(.*?)(\.stopLoss|\.takeProfit)?$/s);
    if (!names.includes(name)) {
      names.push(name);
    }
    return `order-${names.indexOf(name)}${legSuffix}`;
  };
}

async function assertOutcome(action: Promise<unknown>, expectedCode: string | undefined) {
  let actualCode: string | undefined;
  try {
    await action;
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    actualCode = error.code;
  }
  if (actualCode !== expectedCode) {
    const describeOutcome = code => (code ? `refusal ${code}` : 'success');
    throw new Error(
      `expected ${describeOutcome(expectedCode)}, got ${describeOutcome(actualCode)}`,
    );
  }
}
