import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/layout/screen-footer';
import { pageStyles } from '@/components/layout/scroll-content';

/** Room under the focused input for its error message or its suggestions. */
const INPUT_CLEARANCE = 64;

type FormContentProps = PropsWithChildren<{ footer: ReactNode }>;

/** Scrolling content whose footer and focused input stay above the keyboard. */
export function FormContent({ footer, children }: FormContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
