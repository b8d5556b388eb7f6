import type { ReactElement } from 'react';
import { DuplicateSuggestions } from '../../components/feedback/DuplicateSuggestions';
import { NumberField } from '../../components/inputs/NumberField';
import { TextField } from '../../components/inputs/TextField';
import { Columns } from '../../components/layout/Columns';
import { RecordEditorScreen } from '../../components/layout/RecordEditorScreen';
import { useTable } from '../../contexts/AccountContext';
import { useRecordEditor } from '../../contexts/editing/useRecordEditor';
import { formatSongLength } from '../../formatters/songs';
import { EMPTY_SONG, type Song } from '../../model/songs/song';
import { parseSongLength, parseTempo } from '../../model/songs/songInput';
import type { ScreenProps } from '../../navigation/routes';
import { SongKeyField } from './SongKeyField';

export function SongEditScreen({
  navigation,
  route,
}: ScreenProps<'SongEdit'>): ReactElement {
  const songs = useTable('song').listAll();
  const editor = useRecordEditor({
    type: 'song',
    recordId: route.params.songId,
    defaults: EMPTY_SONG,
  });

  const openExistingSong = (song: Song): void =>
    editor.leaveScreen(() =>
      navigation.replace('SongEdit', { songId: song.id }),
    );

  return (
    <RecordEditorScreen
      editor={editor}
      recordName="Song"
      deletionMessage="It stays in the setlists that have it, but is left out when you copy a setlist or repeat a show."
    >
      <TextField
        label="Title"
        autoCapitalize="words"
        {...editor.bindField('title')}
      />
      {!editor.record && (
        <DuplicateSuggestions
          name={editor.values.title}
          items={songs}
          getName={song => song.title}
          onSelect={openExistingSong}
        />
      )}
      <Columns>
        <NumberField
          label="Tempo"
          hint="Beats per minute"
          inputMode="numeric"
          parseText={parseTempo}
          formatValue={String}
          {...editor.bindField('bpm')}
        />
        <NumberField
          label="Length"
          hint="Type 3.45 for 3:45"
          parseText={parseSongLength}
          formatValue={formatSongLength}
          {...editor.bindField('lengthSec')}
        />
      </Columns>
      <SongKeyField {...editor.bindField('key')} />
    </RecordEditorScreen>
  );
}
