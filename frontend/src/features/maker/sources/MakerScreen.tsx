import { useState } from 'react';
import { View } from 'react-native';

import { ChipRow, ChoiceChip } from '@/components/ChoiceChip';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';

import { useFontSet } from '../rendering/useFontSet';
import { DraftRow } from './DraftRow';
import { MemePicker } from './MemePicker';
import { TemplatePicker } from './TemplatePicker';

const TEMPLATES = { label: 'Templates', searchLabel: 'Search templates', Picker: TemplatePicker };
const MY_MEMES = { label: 'My memes', searchLabel: 'Search my memes', Picker: MemePicker };

export function MakerScreen() {
  const [source, setSource] = useState(TEMPLATES);
  const [query, setQuery] = useState('');
  // Loaded here, so that the editor opens without waiting.
  useFontSet();
  return (
    <Screen>
      <TabHeader title="Maker" />
      <SearchField
        label={source.searchLabel}
        placeholder={source.searchLabel}
        value={query}
        onChangeText={setQuery}
      />
      <ChipRow>
        {[TEMPLATES, MY_MEMES].map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            isSelected={option === source}
            onPress={() => setSource(option)}
          />
        ))}
      </ChipRow>
      {query === '' && <DraftRow />}
      <View className="flex-1 pt-1">
        <source.Picker query={query} onClearQuery={() => setQuery('')} />
      </View>
    </Screen>
  );
}
