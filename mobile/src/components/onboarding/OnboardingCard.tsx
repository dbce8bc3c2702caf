import type { Account } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAccount } from '../../store/portfolio';
import { useUser } from '../../store/session';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Tag from '../common/Tag';
import Milestone from './Milestone';

const MILESTONES = ['register', 'fund', 'trade'] as const;

const TAG_TONES = {
  None: 'secondary',
  Pending: 'caution',
  Rejected: 'down',
  Active: 'up',
} as const;

/** Shows the state of the application and the way to a first trade, and nothing after that trade. */
export default function OnboardingCard(): ReactElement | null {
  const { t } = useTranslation('onboarding');
  const navigation = useRootNavigation();
  const { kycState, application } = useUser();
  const account = useAccount().data;
  const current = kycState === 'Active' ? getActiveMilestone(account) : 'register';
  if (!current) {
    return null;
  }

  const hint = t(
    kycState === 'Pending' ? 'milestones.register.pendingHint' : `milestones.${current}.hint`,
  );
  return (
    <Card
      gap="md"
      title={t(`status.${kycState}.title`)}
      action={<Tag label={t(`status.${kycState}.tag`)} tone={TAG_TONES[kycState]} />}
    >
      {application.rejectionReason ? (
        <Notice
          tone="down"
          title={t('status.rejectionTitle')}
          message={application.rejectionReason}
        />
      ) : null}
      <View>
        {MILESTONES.map((name, index) => (
          <Milestone
            key={name}
            number={index + 1}
            title={t(`milestones.${name}.title`)}
            hint={name === current ? hint : undefined}
            isDone={index < MILESTONES.indexOf(current)}
            isLast={index === MILESTONES.length - 1}
          />
        ))}
      </View>
      {kycState === 'None' || kycState === 'Rejected' ? (
        <Button
          label={t(`status.${kycState}.action`)}
          onPress={() => navigation.navigate('Onboarding')}
        />
      ) : null}
      {current === 'fund' ? (
        <Button
          label={t('milestones.fund.action')}
          onPress={() => navigation.navigate('Deposit')}
        />
      ) : null}
      {current === 'trade' ? (
        <Button
          kind="secondary"
          label={t('milestones.trade.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Markets' })}
        />
      ) : null}
    </Card>
  );
}

/** Returns what an approved client does next, or null after the first order and while that is unknown. */
function getActiveMilestone(account: Account | null | undefined): 'fund' | 'trade' | null {
  if (!account) {
    return null;
  }
  const { Deposit, Fee, RealisedPnl } = account.ledgerTotals;
  if (Fee !== 0 || RealisedPnl !== 0 || Object.keys(account.exposures).length > 0) {
    return null;
  }
  return Deposit > 0 ? 'trade' : 'fund';
}
