import { noop, union } from 'es-toolkit';
import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Tag } from '@/components/ui/Tag';
import { TopBar } from '@/components/ui/TopBar';
import { usePhoto } from '@/features/photos/api/photos.queries';
import { AbsentPhoto } from '@/features/photos/components/AbsentPhoto';
import type { Photo } from '@/features/photos/engine/photo';
import { useIsUnlocked, useProGate } from '@/features/pro/api/pro.queries';
import type { StackProps } from '@/lib/routes';
import { SECOND } from '@/lib/time';
import { colors, spacing } from '@/lib/tokens';

import { useExportCard, type CardOrder } from '../api/cards.queries';
import { CardView } from '../components/CardView';
import { DiscardGuard } from '../components/DiscardGuard';
import { StyleRail } from '../components/StyleRail';
import { CARD_STYLES } from '../components/styles';
import { limitCaption, LONGEST_CAPTION } from '../engine/caption';
import { cardContent, type CardDraft } from '../engine/card';

export function CardEditorScreen({ route }: StackProps<'CardEditor'>): ReactNode {
  const query = usePhoto(route.params.assetId);
  return (
    <Screen clears="both">
      <TopBar closes title="Make Card" />
      {query.data ? <Editor photo={query.data} /> : <AbsentPhoto query={query} />}
    </Screen>
  );
}

function Editor({ photo }: { photo: Photo }): ReactNode {
  const [draft, setDraft] = useState<CardDraft>({
    assetId: photo.assetId,
    style: 'polaroid',
    caption: '',
    showMeta: true,
  });
  const [exportedCaption, setExportedCaption] = useState('');
  const [drawnPictures, setDrawnPictures] = useState<string[]>([]);
  const [stageHeight, setStageHeight] = useState(0);
  const card = useRef<View>(null);
  const exporting = useExportCard(({ caption }) => setExportedCaption(caption));
  const gate = useProGate();
  const isUnlocked = useIsUnlocked();

  const content = cardContent(photo, draft);
  const swatchContent = useDeferredValue(content);
  const layout = CARD_STYLES[draft.style](content);
  const isDrawn = drawnPictures.length >= layout.pictures;
  const room = {
    width: useSafeAreaFrame().width - 2 * spacing.xl,
    height: Math.max(1, stageHeight - 2 * spacing.lg),
  };

  function change(changes: Partial<CardDraft>): void {
    if (changes.style && changes.style !== draft.style) setDrawnPictures([]);
    setDraft({ ...draft, ...changes });
  }

  function exportTo(destination: CardOrder['destination']): void {
    // Not resumed after a purchase: iOS drops a share sheet that opens while the Paywall closes.
    if (!isUnlocked) return gate(noop);
    const view = card.current;
    if (view) exporting.run({ destination, draft, view, height: layout.height });
  }

  return (
    // The preview gives way to the keyboard first, and after it the controls above the caption.
    <KeyboardAvoidingView behavior="padding" style={styles.editor}>
      <View
        accessible
        aria-label="Card preview"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setStageHeight(nativeEvent.layout.height)}
      >
        <CardView
          key={draft.style}
          ref={card}
          layout={layout}
          room={room}
          onDrawn={(name) => setDrawnPictures((names) => union(names, [name]))}
        />
        {!isDrawn && (
          <FadeIn delay={2 * SECOND} style={styles.waiting}>
            <Tag icon="cloud-download-outline" label="Waiting for the photo to load" />
          </FadeIn>
        )}
      </View>
      <View style={styles.controls}>
        <StyleRail
          content={swatchContent}
          chosen={draft.style}
          onChoose={(style) => change({ style })}
        />
        <SectionTitle
          title="Caption"
          note={`${countGraphemes(draft.caption)} / ${LONGEST_CAPTION}`}
          style={styles.captionTitle}
        />
        <Field
          aria-label="Caption"
          placeholder="Add a few words"
          enterKeyHint="done"
          value={draft.caption}
          onChangeText={(text) => change({ caption: limitCaption(text) })}
        />
        <SwitchRow
          label="Show date and place"
          isOn={draft.showMeta}
          onChange={(showMeta) => change({ showMeta })}
        />
        <View style={styles.buttons}>
          <Button
            kind="secondary"
            icon="download-outline"
            label="Save to Library"
            disabled={!isDrawn}
            busy={exporting.input?.destination === 'library'}
            onPress={() => exportTo('library')}
            style={styles.button}
          />
          <Button
            icon="share-outline"
            label="Share"
            disabled={!isDrawn}
            busy={exporting.input?.destination === 'shareSheet'}
            onPress={() => exportTo('shareSheet')}
            style={styles.button}
          />
        </View>
      </View>
      <DiscardGuard isArmed={content.caption !== '' && draft.caption !== exportedCaption} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  stage: {
    flex: 1,
    backgroundColor: colors.fill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  waiting: { position: 'absolute' },
  controls: { paddingHorizontal: 20, paddingTop: spacing.md, paddingBottom: spacing.sm },
  captionTitle: { marginTop: spacing.lg },
  buttons: { marginTop: spacing.md, flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
