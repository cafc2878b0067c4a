import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet, type ConfirmOptions } from '@/components/ui/confirm-sheet';
import { CoveredContent } from '@/components/ui/covered-content';
import { OptionSheet, type OptionSheetOptions } from '@/components/ui/option-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useRequiredContext } from '@/providers/required-context';

/** Resolves to the value passed to close, or to null when the sheet is dismissed or replaced. */
type ShowSheet = <Result>(
  renderContent: (close: (result: Result | null) => void) => ReactNode,
) => Promise<Result | null>;

type OpenSheet = { content: ReactNode; dismiss: () => void };

type Sheets = {
  showSheet: ShowSheet;
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  chooseOption: <Value extends string>(options: OptionSheetOptions<Value>) => Promise<Value | null>;
};

const SheetContext = createContext<ShowSheet | null>(null);

/** Sheets are drawn in the view tree: a native modal would sit above the lock and the mask. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const dismissRef = useRef<() => void>(null);

  const showSheet = useCallback<ShowSheet>((renderContent) => {
    dismissRef.current?.();
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const close: Parameters<typeof renderContent>[0] = (result) => {
        setSheet(null);
        resolve(result);
      };
      dismissRef.current = () => close(null);
      setSheet({ content: renderContent(close), dismiss: dismissRef.current });
    });
  }, []);

  return (
    <SheetContext value={showSheet}>
      <CoveredContent isCovered={sheet !== null}>{children}</CoveredContent>
      {sheet && <Sheet onDismiss={sheet.dismiss}>{sheet.content}</Sheet>}
    </SheetContext>
  );
}

export function useSheets(): Sheets {
  const showSheet = useRequiredContext(SheetContext, 'SheetProvider');
  return {
    showSheet,
    confirm: async (options) =>
      (await showSheet<boolean>((close) => <ConfirmSheet {...options} onAnswer={close} />)) ===
      true,
    chooseOption: (options) => showSheet((close) => <OptionSheet {...options} onSelect={close} />),
  };
}
