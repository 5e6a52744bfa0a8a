import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { isSameYear } from 'date-fns/isSameYear';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { countDaysUntilStart, readClock } from '@/domain/countdown';
import type { Deployment } from '@/domain/deployment';
import { useAdapters, useAppStore } from '@/hooks/use-application';
import { useClockTick } from '@/hooks/use-clock-tick';
import { useFormatters } from '@/hooks/use-formatters';
import { useWrite } from '@/hooks/use-write';

import { ClockFace } from './clock-face';
import { useLocalizedTitle } from './use-localized-title';
import { joinFigures, useReadingText } from './use-reading-text';

const MODE_CHANGE_ANIMATION = FadeIn.duration(200);

/** The only component on Home that subscribes to the exact time, so a tick re-renders nothing else. */
export function Clock({ deployment }: { deployment: Deployment }): ReactElement | null {
  const { startAt, returnAt, clockMode } = deployment;
  const { t } = useTranslation();
  const localizeTitle = useLocalizedTitle();
  const { system } = useAdapters();
  const { formatDate } = useFormatters();
  const formatReading = useReadingText();
  const awaitWrite = useWrite();
  const now = useAppStore('environment', (state) => state.now);
  const cycleClockMode = useAppStore('deployment', (state) => state.cycleClockMode);
  useClockTick(clockMode === 'dhm' ? millisecondsInSecond : millisecondsInMinute);

  const reading = readClock(deployment, clockMode, now);
  const referenceDate = clockMode === 'sinceStart' ? startAt : returnAt;
  if (!reading || !referenceDate) return null;

  const { figures, summary } = formatReading(reading);
  const hasReturned = returnAt !== null && now >= returnAt;
  const heading = hasReturned ? t('clock.welcomeHome') : localizeTitle(deployment.title);
  const isThisYear = isSameYear(referenceDate, now);
  const dateText = formatDate(referenceDate, isThisYear ? 'weekdayMonthDay' : 'fullDate');
  const daysUntilStart =
    reading.kind === 'untilStart' ? null : countDaysUntilStart(deployment, now);
  const departureText =
    daysUntilStart === null ? null : t('clock.leavesIn', { count: daysUntilStart });
  const spokenReading = joinFigures(figures) || summary;

  return (
    <Touchable
      aria-label={[heading, spokenReading, dateText, departureText].filter(Boolean).join(', ')}
      accessibilityHint={t('clock.cycleHint')}
      className="grow px-5 pt-4.5 pb-3 active:scale-100"
      onPress={() => {
        system.playHaptic();
        void awaitWrite(cycleClockMode());
      }}
      onLongPress={() => router.navigate('/clock-settings')}
    >
      <Text
        variant={hasReturned ? 'screenTitle' : 'emphasis'}
        className={hasReturned ? 'pr-10 pb-2 text-lamp' : 'pr-10 pb-2 text-night-muted'}
      >
        {heading}
      </Text>
      <Animated.View key={clockMode} entering={MODE_CHANGE_ANIMATION}>
        <ClockFace
          figures={figures}
          summary={summary}
          seconds={reading.kind === 'dhm' ? reading.seconds : null}
        />
        <Text variant="secondary" className="pt-1 text-night-muted">
          {dateText}
        </Text>
        {departureText && (
          <Text variant="label" className="text-night-foreground">
            {departureText}
          </Text>
        )}
      </Animated.View>
    </Touchable>
  );
}
