import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { IconButton } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatFriendCode, friendLink } from '@/services/friends/links';
import { useCore, useToast, useWords } from '@/stores/hooks';
import { usePalette } from '@/theme/ThemeProvider';
import { radius, space } from '@/theme/tokens';

export function CodeCard({ friendCode }: { friendCode: string }): ReactNode {
  const { platform, track } = useCore();
  const { t } = useWords();
  const { header } = usePalette();
  const toast = useToast();
  const [showsQr, setShowsQr] = useState(false);
  const [code, link] = [formatFriendCode(friendCode), friendLink(friendCode)];

  async function copy(): Promise<void> {
    if (await setStringAsync(code)) toast({ text: t('friends.code.copied') });
  }
  const share = (): Promise<unknown> =>
    platform.share.share({ message: t('friends.code.message', { code, link }) });
  const buttons = [
    { icon: 'content-copy', label: t('friends.code.copy'), onPress: () => track(copy()) },
    { icon: 'share-variant', label: t('friends.code.share'), onPress: () => track(share()) },
    { icon: 'qrcode', label: t('friends.code.qr'), onPress: () => setShowsQr(true) },
  ] as const;

  return (
    <View style={[styles.card, { backgroundColor: header.glass, borderColor: header.glassBorder }]}>
      <View>
        <Text variant="caption" maxScale={1.4} color={header.muted}>
          {t('friends.code.mine')}
        </Text>
        <Text variant="heading" color={header.text} selectable>
          {code}
        </Text>
      </View>
      <View style={styles.buttons}>
        {buttons.map((button) => (
          <IconButton key={button.icon} size={21} color={header.text} {...button} />
        ))}
      </View>
      {showsQr && (
        <Sheet
          title={t('friends.code.mine')}
          text={t('friends.code.qrText')}
          onClose={() => setShowsQr(false)}
        >
          <View role="img" aria-label={link} style={styles.qr}>
            <QRCode value={link} size={216} quietZone={24} />
          </View>
          <Text variant="display" center selectable>
            {code}
          </Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: 10,
    marginBottom: space.xs,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  buttons: { flexDirection: 'row' },
  qr: { alignSelf: 'center', borderRadius: radius.md, overflow: 'hidden' },
});
