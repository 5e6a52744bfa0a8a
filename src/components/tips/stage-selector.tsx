import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Stage, STAGES } from '@/domain/deployment-stage';
import { mergeClassNames } from '@/lib/class-names';

type StageSelectorProps = { selectedStage: Stage; onSelect: (stage: Stage) => void };

export function StageSelector({ selectedStage, onSelect }: StageSelectorProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Partial<Record<Stage, number>>>({});
  const scrollOffset = Math.max(0, (chipCenters[selectedStage] ?? 0) - viewportWidth / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <View role="radiogroup" aria-label={t('tips.stageSelector')}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-2"
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      >
        {STAGES.map((stage) => {
          const isSelected = stage === selectedStage;
          return (
            <Touchable
              key={stage}
              role="radio"
              aria-checked={isSelected}
              className="justify-center"
              onLayout={({ nativeEvent: { layout } }) =>
                setChipCenters((centers) => ({ ...centers, [stage]: layout.x + layout.width / 2 }))
              }
              onPress={() => onSelect(stage)}
            >
              <View
                className={mergeClassNames(
                  'rounded-full border px-4 py-2',
                  isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
                )}
              >
                <Text
                  variant="label"
                  className={mergeClassNames(isSelected && 'text-primary-foreground')}
                >
                  {t(`common.stages.${stage}`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
