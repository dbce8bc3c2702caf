import { formatPhone, getBankName } from '@phusa/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { runCommand } from '../../commands/client';

export default function ReviewPanel(): ReactElement {
  const { data: { applicants = [], bankLinks = [] } = {}, refetch } = useQuery({
    queryKey: ['reviews'],
    queryFn: () => runCommand('listReviews'),
  });
  const { mutate: decide, error } = useMutation({
    mutationFn: (sendDecision: () => Promise<void>) => sendDecision(),
    onSuccess: () => refetch(),
  });
  const [reason, setReason] = useState('The photo of the ID card is blurred.');

  return (
    <section>
      <h2>Account review</h2>
      {applicants.length + bankLinks.length === 0 ? (
        <p>Applications and new bank links wait here for a decision.</p>
      ) : null}
      <ul>
        {applicants.map(({ id: userId, fullName, phone, application }) => {
          const request = { userId, submittedAt: Number(application.submittedAt) };
          return (
            <li key={userId}>
              {fullName} <code>{formatPhone(phone)}</code>
              <div className="row">
                <button onClick={() => decide(() => runCommand('approveKyc', request))}>
                  Approve
                </button>
                <button
                  onClick={() => decide(() => runCommand('rejectKyc', { ...request, reason }))}
                >
                  Reject
                </button>
              </div>
            </li>
          );
        })}
        {bankLinks.map(({ id, holderName, bankCode, accountNumberMasked }) => (
          <li key={id}>
            {holderName}, {getBankName(bankCode)} {accountNumberMasked}
            <div className="row">
              <button onClick={() => decide(() => runCommand('verifyBankLink', { id }))}>
                Verify bank link
              </button>
            </div>
          </li>
        ))}
      </ul>
      {applicants.length > 0 ? (
        <div className="row">
          <label>
            Reason for a rejection
            <input value={reason} onChange={event => setReason(event.target.value)} />
          </label>
        </div>
      ) : null}
      {error ? <p role="alert">{error.message}</p> : null}
    </section>
  );
}
