import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { ChoiceChip } from '@/components/ChoiceChip';
import { Thumbnail } from '@/features/meme-grid';
import type { DuplicatePair, MemeSummary } from '@/services/database/memeReads';
import { useDuplicatePairs, useEditMemes } from '@/services/hooks/libraryQueries';

const QUESTION = 'Already saved — keep both?';

function LabeledPreview({ label, meme }: { label: string; meme: MemeSummary | null }) {
  return (
    <View className="flex-1 gap-2">
      <View
        role="img"
        accessible
        aria-label={`${label}: ${meme?.label ?? 'no longer in your library'}`}
        className="aspect-square items-center justify-center overflow-hidden rounded-2xl bg-raised p-3"
      >
        {meme ? (
          <Thumbnail mediaKey={meme.thumbKey} />
        ) : (
          <AppText variant="small" tone="quiet" className="text-center">
            No longer in your library
          </AppText>
        )}
      </View>
      <AppText variant="overline" tone="quiet" className="text-center">
        {label}
      </AppText>
    </View>
  );
}

function DuplicateQuestion({ pair, allPairs }: { pair: DuplicatePair; allPairs: DuplicatePair[] }) {
  const editing = useEditMemes();
  const [isOpen, setIsOpen] = useState(false);
  const [appliesToAll, setAppliesToAll] = useState(false);
  // A copy whose original is gone is the only one left, so a blanket answer must not discard it unseen.
  const blanketPairs = allPairs.filter((other) => other === pair || other.original !== null);

  function answerQuestion(type: 'keepDuplicate' | 'delete'): void {
    const memeIds = (appliesToAll ? blanketPairs : [pair]).map(({ copy }) => copy.id);
    editing.mutate({ memeIds, operation: { type } }, { onError: () => setIsOpen(false) });
  }

  return (
    <>
      <Banner
        icon="content-copy"
        message={allPairs.length > 1 ? `${QUESTION} (${allPairs.length})` : QUESTION}
        action={{ label: 'Compare', onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <BottomSheet title={QUESTION} onClose={() => setIsOpen(false)}>
          <View className="flex-row gap-3">
            <LabeledPreview label="In your library" meme={pair.original} />
            <LabeledPreview label="New copy" meme={pair.copy} />
          </View>
          {blanketPairs.length > 1 && (
            <View className="items-center">
              <ChoiceChip
                label={`Same answer for all ${blanketPairs.length}`}
                leadingIcon={appliesToAll ? 'check-box' : 'check-box-outline-blank'}
                isSelected={appliesToAll}
                onPress={() => setAppliesToAll(!appliesToAll)}
              />
            </View>
          )}
          <View className="gap-2">
            <ActionButton label="Keep both" onPress={() => answerQuestion('keepDuplicate')} />
            <ActionButton
              variant="outlined"
              label="Discard the new copy"
              onPress={() => answerQuestion('delete')}
            />
          </View>
        </BottomSheet>
      )}
    </>
  );
}

/** A banner, not a dialog, because the question can arrive at any moment of a long import. */
export function DuplicateBanner() {
  const { data: pairs = [] } = useDuplicatePairs();
  return pairs[0] ? <DuplicateQuestion pair={pairs[0]} allPairs={pairs} /> : null;
}
