import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { isPdfKey } from '#domain/files.js';
import { useDocumentLink, useOpenDocument } from '../../../api/files';
import { IconButton } from '../../../components/Button';
import { LinkRow, Section } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { WriteError } from '../../../components/Notice';
import { MissingData } from '../../../components/States';
import { colors, corners } from '../../../theme';

const HEIGHT = 420;
const MAX_ZOOM = 4;

/** Scrolls both ways once it is larger than its frame, starting from its middle. */
function ZoomedPicture({ uri, label, zoom }) {
  const [width, setWidth] = useState(0);
  const down = useRef();
  const across = useRef();
  const middleOf = length => (length * (zoom - 1)) / 2;
  return (
    <View style={styles.frame} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={down}
        nestedScrollEnabled
        tabIndex={0}
        onContentSizeChange={() => down.current?.scrollTo({ y: middleOf(HEIGHT), animated: false })}
      >
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          onContentSizeChange={() =>
            across.current?.scrollTo({ x: middleOf(width), animated: false })
          }
        >
          <Image
            accessibilityLabel={label}
            source={{ uri }}
            resizeMode="contain"
            style={{ width: width * zoom, height: HEIGHT * zoom }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

export function DocumentViewer({ documentKey, number }) {
  const { t } = useTranslation();
  const isPdf = isPdfKey(documentKey);
  const link = useDocumentLink(documentKey, { enabled: !isPdf });
  const open = useOpenDocument();
  const [zoom, setZoom] = useState(1);
  const title = t('account.documents.numbered', { number });
  if (isPdf) {
    return (
      <Section>
        <LinkRow
          icon="file-pdf-box"
          title={title}
          text={t('account.review.openPdf')}
          onPress={() => open.mutate(documentKey)}
        />
        <WriteError write={open} />
      </Section>
    );
  }
  const tools = (
    <Row gap="none">
      <IconButton
        icon="magnify-minus-outline"
        label={t('account.review.zoomOut', { number })}
        disabled={zoom === 1}
        onPress={() => setZoom(zoom - 1)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label={t('account.review.zoomIn', { number })}
        disabled={zoom === MAX_ZOOM}
        onPress={() => setZoom(zoom + 1)}
      />
      <IconButton
        writes
        icon="open-in-new"
        label={t('account.documents.open', { number })}
        onPress={() => open.mutate(documentKey)}
      />
    </Row>
  );
  return (
    <Section title={title} action={tools}>
      <WriteError write={open} />
      {link.data ? (
        <ZoomedPicture uri={link.data} label={title} zoom={zoom} />
      ) : (
        <MissingData query={link} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    borderRadius: corners.md,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
});
