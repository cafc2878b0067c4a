import { useEffect, useState, type ReactElement } from 'react';

import { AUTHENTICATION_BEHAVIOURS } from '@/dev/authenticator.fake';
import { BILLING_BEHAVIOURS } from '@/dev/billing.fake';
import { DATA_SET_NAMES, type PreviewControls } from '@/dev/preview/preview-services';
import { parseOption, setUrlParameter } from '@/dev/preview/url-parameters';
import type { WidgetContent } from '@/services/app-services';

const WIDGET_POLL_INTERVAL_MS = 500;

export function ControlPanel({ controls }: { controls: PreviewControls }): ReactElement {
  const { billing, authenticator, widgetStore } = controls;

  function expireSubscription(): void {
    billing.expire();
    location.reload();
  }

  return (
    <aside className="control-panel" aria-label="Preview controls">
      <OptionSelect label="Replace all data with" options={DATA_SET_NAMES} onSelect={loadDataSet} />
      <OptionSelect
        label="Billing (delay lasts until changed)"
        options={BILLING_BEHAVIOURS}
        initialOption={billing.getBehaviour()}
        onSelect={billing.setBehaviour}
      />
      <button onClick={expireSubscription}>Expire Premium and restart</button>
      <OptionSelect
        label="Authentication result"
        options={AUTHENTICATION_BEHAVIOURS}
        initialOption={authenticator.getResult()}
        onSelect={authenticator.setResult}
      />
      <WidgetValues writes={widgetStore.writes} />
    </aside>
  );
}

function loadDataSet(dataSetName: string): void {
  setUrlParameter('data', dataSetName);
  location.reload();
}

type OptionSelectProps<Option> = {
  label: string;
  options: readonly Option[];
  initialOption?: Option;
  onSelect: (option: Option) => void;
};

function OptionSelect<Option extends string>({
  label,
  options,
  initialOption,
  onSelect,
}: OptionSelectProps<Option>): ReactElement {
  return (
    <label>
      {label}
      <select
        defaultValue={initialOption ?? ''}
        onChange={({ target }) => onSelect(parseOption(target.value, options))}
      >
        <option value="" hidden />
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function WidgetValues({ writes }: { writes: WidgetContent[] }): ReactElement {
  const [content, setContent] = useState<WidgetContent>();

  useEffect(() => {
    const intervalId = setInterval(() => setContent(writes.at(-1)), WIDGET_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [writes]);

  return (
    <section>
      <h2>Widget</h2>
      {content?.rows.map((row) => (
        <p key={row.fieldKey}>
          {row.label}: {row.value}
        </p>
      ))}
      {!content?.rows.length && <p>— {content?.emptyHint}</p>}
    </section>
  );
}
