import { useState, type Ref } from 'react';
import { Keyboard, StyleSheet, View, type TextInputInstance } from 'react-native';

import { formatAmountInput, getCurrencySymbol } from '@/domain/money/format-money';
import { useDependencies } from '@/platform/dependencies-context';
import { Chip, FieldError, Input, PickerSheet, sizes, spacing, Text, useIsLargeText } from '@/ui';

import { listCurrencyOptions } from './currency-options';

import { selectAmountVariant } from '../select-amount-variant';

const MAX_AMOUNT_LENGTH = 24;

interface AmountFieldProps {
  amountText: string;
  onChangeAmountText: (amountText: string) => void;
  currency: string;
  /** Undefined when the currency is fixed. */
  onChangeCurrency?: (currency: string) => void;
  /** Listed first in the picker. */
  usedCurrencies: readonly string[];
  error?: string;
  autoFocus: boolean;
  inputRef: Ref<TextInputInstance>;
}

export function AmountField(props: AmountFieldProps) {
  const {
    amountText,
    onChangeAmountText,
    currency,
    onChangeCurrency,
    usedCurrencies,
    error,
    autoFocus,
    inputRef,
  } = props;
  const { locale } = useDependencies().localization;
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const symbol = getCurrencySymbol(currency, locale);
  const placeholder = formatAmountInput(0, currency, locale);
  const variant = selectAmountVariant(symbol + amountText, isLargeText, 'display');

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <View style={styles.field}>
      <View style={styles.amount}>
        <Text aria-hidden variant={variant} color={amountText ? 'text' : 'secondaryText'}>
          {symbol}
        </Text>
        <View style={styles.inputFrame}>
          {/* Gives the input the width of its text, so that symbol and amount center together. */}
          <Text aria-hidden variant={variant} numberOfLines={1} style={styles.sizer}>
            {amountText || placeholder}
          </Text>
          <Input
            ref={inputRef}
            aria-label="Amount"
            variant={variant}
            inputMode="decimal"
            enterKeyHint="done"
            autoFocus={autoFocus}
            maxLength={MAX_AMOUNT_LENGTH}
            placeholder={placeholder}
            value={amountText}
            onChangeText={onChangeAmountText}
            style={styles.input}
          />
        </View>
      </View>
      <FieldError message={error} />
      {onChangeCurrency ? (
        <Chip
          label={`Currency: ${currency}`}
          text={currency}
          trailingIcon="chevronDown"
          onPress={openPicker}
        />
      ) : (
        <Text variant="label" color="secondaryText" style={styles.fixedCurrency}>
          {currency}
        </Text>
      )}
      {isPickerOpen && onChangeCurrency && (
        <PickerSheet
          title="Currency"
          options={listCurrencyOptions([currency, ...usedCurrencies])}
          value={currency}
          onChange={onChangeCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: spacing.xs },
  amount: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  inputFrame: { flexShrink: 1, minHeight: sizes.heroLogo, justifyContent: 'center' },
  sizer: { opacity: 0 },
  // The extra width holds a typed digit until the frame has grown.
  input: { position: 'absolute', inset: 0, right: -spacing.xxl },
  fixedCurrency: { paddingVertical: spacing.md },
});
