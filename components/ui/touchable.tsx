import { use, type ReactNode } from 'react';
import { I18nContext } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  /** Runs on a long press, and on the Copy action that screen readers offer. */
  onCopy?: () => void;
};

/** The base of every control: a button, unless role says otherwise, that dims while pressed. */
export function Touchable({
  style,
  onPress,
  onCopy,
  ...pressableProps
}: TouchableProps): ReactNode {
  // Unlike useTranslation, this adds no subscription to each of a screen's many controls.
  const { i18n } = use(I18nContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress?.()}
      onLongPress={onCopy && (() => onCopy())}
      accessibilityActions={onCopy && [{ name: 'copy', label: i18n.t('common.copy') }]}
      onAccessibilityAction={onCopy && (() => onCopy())}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
