import { createIntegerSchema } from '@roomchoir/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { useDraftValue } from '../../hooks/useDraftValue';
import { clamp } from '../../lib/clamp';
import { formatSignedNumber } from '../../lib/format';
import { createTypedIntegerSchema } from '../../lib/validation';
import { FONTS, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';

/** A keyboard's usual auto-repeat delay and rate. */
const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 60;
/** The numeric keypad of iOS has no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

function RepeatButton({ onStep, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    const interval = isHeld ? setInterval(() => repeatStep(), REPEAT_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [isHeld]);

  return (
    <IconButton
      tone="brand"
      isFilled
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
}

export function Stepper({ label, value, min, max, unit, onChange, decrementLabel, incrementLabel }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [shownValue, changeValue] = useDraftValue(value, onChange);
  const [typedText, setTypedText] = useState(null);
  const [isInvalid, setIsInvalid] = useState(false);
  const typedValue = createTypedIntegerSchema(createIntegerSchema({ min, max })).safeParse(typedText).data;

  function commitValue(nextValue) {
    setTypedText(null);
    setIsInvalid(false);
    if (nextValue !== shownValue) changeValue(nextValue);
  }

  function commitTypedText() {
    if (typedValue !== undefined) commitValue(typedValue);
    else setIsInvalid(typedText !== null);
  }

  const stepBy = (delta) => commitValue(clamp((typedValue ?? shownValue) + delta, min, max));

  return (
    <View style={styles.stepper}>
      <View style={styles.controls}>
        <RepeatButton icon="remove" label={decrementLabel} onStep={() => stepBy(-1)} />
        <View style={styles.field}>
          <TextInput
            aria-label={label}
            aria-invalid={isInvalid}
            value={typedText ?? (min < 0 ? formatSignedNumber(shownValue) : String(shownValue))}
            onChangeText={setTypedText}
            onBlur={commitTypedText}
            onSubmitEditing={commitTypedText}
            keyboardType={SIGNED_KEYBOARD_TYPE}
            returnKeyType="done"
            autoCorrect={false}
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.input, isInvalid && styles.invalid]}
          />
          <Text variant="caption" tone="neutral" style={styles.unit}>
            {unit}
          </Text>
        </View>
        <RepeatButton icon="add" label={incrementLabel} onStep={() => stepBy(1)} />
      </View>
      {isInvalid && (
        <Text role="alert" variant="caption" tone="bad" isCentered>
          {t('validation.range', { min, max })}
        </Text>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    stepper: { gap: SPACING.xs },
    controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    field: { flex: 1, justifyContent: 'center' },
    input: {
      minHeight: TOUCH_TARGET,
      borderRadius: RADIUS.tile,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.field,
      color: colors.text,
      fontFamily: FONTS.semibold,
      fontSize: 16,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
    },
    invalid: { borderColor: colors.bad },
    unit: { position: 'absolute', right: SPACING.md, pointerEvents: 'none' },
  });
