import { useState, type ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/LinkButton';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { buildOptions, OptionGrid } from '../../components/inputs/OptionGrid';
import { Stack } from '../../components/layout/containers';
import type { FieldBinding } from '../../contexts/editing/useDraft';
import {
  getKeyMode,
  getParallelKey,
  KEY_MODES,
  SONG_KEYS,
  type KeyMode,
} from '../../model/songs/songKeys';

const MODE_OPTIONS = buildOptions(KEY_MODES, {
  major: 'Major',
  minor: 'Minor',
});

export function SongKeyField({
  value,
  onChange,
  error,
}: FieldBinding<string | null>): ReactElement {
  const [mode, setMode] = useState(getKeyMode(value));

  const changeMode = (nextMode: KeyMode): void => {
    setMode(nextMode);
    if (value !== null) {
      onChange(getParallelKey(value, nextMode));
    }
  };

  return (
    <FieldFrame label="Key" error={error}>
      <Stack>
        <OptionGrid options={MODE_OPTIONS} value={mode} onChange={changeMode} />
        <OptionGrid
          options={SONG_KEYS[mode].map(key => ({ value: key, label: key }))}
          columnCount={4}
          value={value}
          onChange={onChange}
        />
      </Stack>
      {value !== null && (
        <LinkButton
          label={`Clear key (${value})`}
          onPress={() => onChange(null)}
        />
      )}
    </FieldFrame>
  );
}
