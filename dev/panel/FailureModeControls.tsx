import { type ReactNode, useState } from 'react';
import { ChipSelect } from '../../src/components/common/ChipSelect';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { useFailureModeStore } from '../createDevEnvironment';
import { FAILURE_MODES, type FailureMode, FALLIBLE_ADAPTER_NAMES } from '../failureModes';

const ADAPTER_NAMES = [...FALLIBLE_ADAPTER_NAMES, 'database'];

/** The database returns what its caller's operation returns, so it cannot be empty. */
function listModes(adapterName: string): FailureMode[] {
  return FAILURE_MODES.filter((mode) => adapterName !== 'database' || mode !== 'empty');
}

export function FailureModeControls(): ReactNode {
  const modes = useFailureModeStore();
  const [adapterName, setAdapterName] = useState<string | null>('weather');

  function getAdapterLabel(name: string): string {
    const mode = modes[name] ?? 'none';
    return mode === 'none' ? name : `${name}: ${mode}`;
  }

  return (
    <>
      <ChipSelect
        label="Adapter"
        options={ADAPTER_NAMES.map((name) => ({ value: name, label: getAdapterLabel(name) }))}
        value={adapterName}
        onChange={setAdapterName}
      />
      {adapterName !== null && (
        <SegmentedControl
          label="Failure mode"
          options={listModes(adapterName).map((mode) => ({ value: mode, label: mode }))}
          value={modes[adapterName] ?? 'none'}
          onChange={(mode) => useFailureModeStore.setState({ [adapterName]: mode })}
        />
      )}
    </>
  );
}
