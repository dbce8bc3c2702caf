import { parseVndAmount } from '@phusa/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type FormEvent, type ReactElement, useState } from 'react';
import type { BankTransfer } from '../../bank/commands';
import { runCommand } from '../../commands/client';

const OUTCOME_DESCRIPTIONS = {
  credited: 'was credited.',
  review: 'waits for review in the back office.',
  duplicate: 'was already known, so nothing changed.',
  ignored: 'was ignored.',
};

export default function BankPanel(): ReactElement {
  const { data: depositors = [] } = useQuery({
    queryKey: ['depositors'],
    queryFn: () => runCommand('listDepositors'),
  });
  const [phone, setPhone] = useState('');
  const [amountText, setAmountText] = useState('50,000,000');
  const depositor = depositors.find(candidate => candidate.phone === phone) ?? depositors.at(0);
  const { amountVnd } = parseVndAmount(amountText);
  const {
    mutate: sendTransfer,
    data: delivery,
    error,
  } = useMutation({
    mutationFn: (transfer: BankTransfer) => runCommand('sendBankTransfer', transfer),
  });

  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    if (amountVnd !== null) {
      sendTransfer({ ...Object.fromEntries(new FormData(event.currentTarget)), amountVnd });
    }
  }

  return (
    <section>
      <h2>Bank</h2>
      <p>Sends a transfer to the bank feed. Change the sender or the code to send it to review.</p>
      <form onSubmit={handleSubmit}>
        <div className="row">
          <label>
            Client
            <select value={depositor?.phone} onChange={event => setPhone(event.target.value)}>
              {depositors.map(candidate => (
                <option key={candidate.phone}>{candidate.phone}</option>
              ))}
            </select>
          </label>
          <label>
            Amount (₫)
            <input value={amountText} onChange={event => setAmountText(event.target.value)} />
          </label>
        </div>
        {depositor ? (
          <div className="row" key={depositor.phone}>
            <label>
              Sender
              <input name="senderName" defaultValue={depositor.holderName} />
            </label>
            <label>
              Memo
              <input name="memo" defaultValue={`IBFT ${depositor.memoCode}`} />
            </label>
          </div>
        ) : null}
        <div className="row">
          <button type="submit">Send transfer</button>
          {delivery ? (
            <button type="button" onClick={() => sendTransfer(delivery.row)}>
              Deliver it again
            </button>
          ) : null}
        </div>
      </form>
      {amountVnd === null ? <p role="alert">Enter a whole number of đồng.</p> : null}
      {error ? <p role="alert">{error.message}</p> : null}
      {delivery ? (
        <p role="status">
          <code>{delivery.bankReference}</code> {OUTCOME_DESCRIPTIONS[delivery.outcome]}
        </p>
      ) : null}
    </section>
  );
}
