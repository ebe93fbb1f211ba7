import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  Illustration,
  Notice,
  Screen,
  SegmentedControl,
  StepIndicator,
  Text,
} from '../../../components';
import { LANGUAGES } from '../../../domain/language';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useAccountStore } from '../../../store/accountStore';
import { useLanguage, usePreferenceActions } from '../../../store/preferencesStore';
import { spacing, useAppTheme } from '../../../theme';
import type { StepProps } from '../components/StepLayout';

const SLIDES = ['trunk', 'shield', 'family'] as const;
const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function IntroStep({ onboarding }: StepProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { updatePreferences } = usePreferenceActions();
  const isAccountDeleted = useAccountStore(state => state.closeReason === 'account_deleted');
  const isAnimated = useAppTheme().animation.scale > 0;
  const { height, fontScale } = useWindowDimensions();
  const illustrationSize = Math.min(260, (height * 0.28) / fontScale);
  const pagerRef = useRef<ScrollView>(null);
  const [slideWidth, setSlideWidth] = useState(0);
  const [slideIndex, setSlideIndex] = useState(0);
  const isLastSlide = slideIndex === SLIDES.length - 1;

  const startSignIn = () => onboarding.pushStep('email');
  const showNextSlide = () =>
    pagerRef.current?.scrollTo({ x: (slideIndex + 1) * slideWidth, animated: isAnimated });

  return (
    <Screen
      title={t('common.appName')}
      leading="none"
      header={
        <SegmentedControl
          label={t('account.intro.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={value => updatePreferences({ language: value })}
        />
      }
      footer={
        <>
          <Button
            label={t(isLastSlide ? 'account.intro.start' : 'account.intro.next')}
            onPress={isLastSlide ? startSignIn : showNextSlide}
          />
          <Button variant="text" label={t('account.intro.signIn')} onPress={startSignIn} />
        </>
      }
    >
      {isAccountDeleted && <Notice message={t('account.deletion.done')} />}
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setSlideWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / slideWidth))
        }
        style={styles.pager}
      >
        {slideWidth > 0 &&
          SLIDES.map((slide, index) => (
            <View
              key={slide}
              aria-hidden={index !== slideIndex}
              style={[styles.slide, { width: slideWidth }]}
            >
              <Illustration name={slide} size={illustrationSize} />
              <Text variant="display" align="center" isHeading>
                {t(`account.intro.${slide}.title`)}
              </Text>
              <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
                {t(`account.intro.${slide}.message`)}
              </Text>
            </View>
          ))}
      </ScrollView>
      <StepIndicator variant="dots" stepCount={SLIDES.length} currentIndex={slideIndex} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, marginVertical: 'auto' },
  slide: { alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md },
});
