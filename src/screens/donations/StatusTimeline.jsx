import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '../../components/common';
import {
  createThemedStyles,
  statusAppearances,
  tones,
  useTheme,
} from '../../theme';
import { formatMonthDay, formatRecentDate } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';
import { buildTimelineSteps } from './timelineSteps';

const NODE_SIZE = 28;
const REDUCTION_CAUSES = ['refund', 'void'];

const TimelineRow = ({ node, title, date, description, isLast }) => {
  const styles = useStyles();
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.nodeColumn}>
        {node}
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.body, !isLast && styles.spacedBody]}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong">{title}</Text>
          {date}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
    </View>
  );
};

const ChangeDate = ({ changedAt }) => {
  const { t } = useTranslation();
  return isToday(changedAt) ? (
    <Text variant="captionStrong" color="textLink">
      {t('today')}
    </Text>
  ) : (
    <Text variant="caption" color="onSurfaceVariant">
      {formatRecentDate(changedAt)}
    </Text>
  );
};

const PastStep = ({ step, isLast }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('donations');
  const { icon, tone } = REDUCTION_CAUSES.includes(step.cause)
    ? statusAppearances.reversed
    : { ...statusAppearances[step.status], tone: 'primary' };
  return (
    <TimelineRow
      node={
        <View
          style={[
            styles.node,
            { backgroundColor: colors[tones[tone].background] },
          ]}
        >
          <Icon name={icon} size={16} color={tones[tone].foreground} />
        </View>
      }
      title={t(`timeline.${step.type}.title`)}
      date={<ChangeDate changedAt={step.changedAt} />}
      description={t(`timeline.${step.type}.description`, {
        refunded: formatMoney(step.refundedCents),
        amount: formatMoney(step.netDonationCents),
      })}
      isLast={isLast}
    />
  );
};

const UpcomingStep = ({ step, isLast }) => {
  const styles = useStyles();
  const { t } = useTranslation('donations');
  return (
    <TimelineRow
      node={<View style={[styles.node, styles.upcomingNode]} />}
      title={t(`common:status.${step.status}`)}
      date={
        step.expectedAt && (
          <Text variant="caption" color="onSurfaceVariant">
            {t('timeline.expectedDate', {
              date: formatMonthDay(step.expectedAt),
            })}
          </Text>
        )
      }
      description={t(`timeline.upcoming.${step.status}`)}
      isLast={isLast}
    />
  );
};

export const StatusTimeline = ({ donation }) => (
  <Card role="list">
    {buildTimelineSteps(donation, new Date()).map((step, index, steps) => {
      const Step = step.isUpcoming ? UpcomingStep : PastStep;
      return (
        <Step key={index} step={step} isLast={index === steps.length - 1} />
      );
    })}
  </Card>
);

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  nodeColumn: { alignItems: 'center' },
  node: {
    alignItems: 'center',
    justifyContent: 'center',
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: radii.pill,
  },
  upcomingNode: { borderWidth: 2, borderColor: colors.outline },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xxs,
    backgroundColor: colors.border,
  },
  body: { flex: 1, gap: spacing.xxxs },
  spacedBody: { paddingBottom: spacing.xxl },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
