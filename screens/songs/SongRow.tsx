import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { FigureRow } from '../../components/feedback/LabeledValue';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { formatSongLength, formatTempo } from '../../formatters/songs';
import type { SongSortField } from '../../model/songs/searchSongs';
import type { Song } from '../../model/songs/song';

const MISSING_VALUE_TEXT = 'Not set';

interface Props {
  song: Song;
  /** The collapsed row displays this field's value, or the key when it is `title`. */
  sortField: SongSortField;
}

export function SongRow({ song, sortField }: Props): ReactElement {
  const navigation = useNavigation();
  const texts = {
    key: song.key ?? undefined,
    bpm: song.bpm === null ? undefined : formatTempo(song.bpm),
    lengthSec:
      song.lengthSec === null ? undefined : formatSongLength(song.lengthSec),
  };
  return (
    <ExpandableRow
      title={song.title}
      value={texts[sortField === 'title' ? 'key' : sortField]}
    >
      <FigureRow
        figures={[
          { label: 'Key', value: texts.key ?? MISSING_VALUE_TEXT },
          { label: 'Tempo', value: texts.bpm ?? MISSING_VALUE_TEXT },
          { label: 'Length', value: texts.lengthSec ?? MISSING_VALUE_TEXT },
        ]}
      />
      <Button
        label="Edit"
        accessibilityLabel={`Edit ${song.title}`}
        icon="pencil-outline"
        onPress={() => navigation.navigate('SongEdit', { songId: song.id })}
      />
    </ExpandableRow>
  );
}
