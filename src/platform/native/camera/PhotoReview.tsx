import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '../../../components';
import { CameraLayout } from './CameraLayout';

interface PhotoReviewProps {
  uri: string;
  onRetake: () => void;
  onConfirm: () => void;
  onClose: () => void;
}

export function PhotoReview({ uri, onRetake, onConfirm, onClose }: PhotoReviewProps) {
  const { t } = useTranslation();
  return (
    <CameraLayout
      title={t('platform.camera.reviewTitle')}
      message={t('platform.camera.reviewHint')}
      controls={
        <ButtonRow>
          <Button variant="tonal" label={t('platform.camera.retake')} onPress={onRetake} />
          <Button label={t('platform.camera.confirm')} onPress={onConfirm} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <Image
        source={{ uri }}
        alt={t('platform.camera.preview')}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}
