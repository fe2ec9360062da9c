import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';

import { PackImage, PackVideo } from './PackMedia';
import type { ChatMedia, ChatState } from './practiceHost';

const RECEIVED_MESSAGES = ['so the shortcut took an extra hour', 'let me have it'];

function MediaBubble({ meme, path }: ChatMedia) {
  return (
    <View
      role="figure"
      aria-label={`Sent: ${meme.label}`}
      className="h-36 w-48 self-end overflow-hidden rounded-2xl bg-raised"
    >
      {meme.mime.startsWith('video/') ? (
        <PackVideo path={path} />
      ) : (
        <PackImage path={path} contentFit="contain" placeholder={meme.label} />
      )}
    </View>
  );
}

export function ChatMessages({ sentMessages }: Pick<ChatState, 'sentMessages'>) {
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollView}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      onContentSizeChange={() => scrollView.current?.scrollToEnd()}
      contentContainerClassName="grow justify-end gap-2 px-4 py-2"
    >
      {RECEIVED_MESSAGES.map((text) => (
        <AppText key={text} className="self-start rounded-[20px] bg-raised px-3.5 py-2">
          {text}
        </AppText>
      ))}
      {sentMessages.map((message, index) =>
        typeof message === 'string' ? (
          <AppText
            key={index}
            tone="white"
            className="max-w-[80%] self-end rounded-[20px] bg-fill px-3.5 py-2"
          >
            {message}
          </AppText>
        ) : (
          <MediaBubble key={index} {...message} />
        ),
      )}
    </ScrollView>
  );
}
