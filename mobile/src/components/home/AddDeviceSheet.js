import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_UDP_PORT, parseTypedEndpoint } from '@roomchoir/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { translateError } from '../../lib/translateError';
import { Button, Card, FormField, Row, Sheet, useToast } from '../ui';

const addressFormSchema = z.object({ address: z.string().refine(parseTypedEndpoint) });

export function AddDeviceSheet({ onClose }) {
  const { t } = useTranslation('home');
  const { commands } = useDevice();
  const showToast = useToast();
  const ownAddresses = useDeviceStore('network', (network) => network.addresses);
  const portSuffix = useDeviceStore('identity', ({ port }) => (port === DEFAULT_UDP_PORT ? '' : `:${port}`));
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { address: '' },
    resolver: zodResolver(addressFormSchema),
  });

  const submitAddress = handleSubmit(async ({ address }) => {
    try {
      await commands.addDeviceByAddress(address);
      showToast(t('addDevice.added'), { tone: 'good' });
      onClose();
    } catch (error) {
      setError('address', { type: 'command', message: translateError(t, error) });
    }
  });

  return (
    <Sheet
      title={t('addDevice.title')}
      description={t('addDevice.description')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('addDevice.submit')} isLoading={formState.isSubmitting} onPress={submitAddress} />}
    >
      <FormField
        control={control}
        name="address"
        label={t('addDevice.label')}
        errorMessage={(error) => (error.type === 'command' ? error.message : t('addDevice.invalid'))}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitAddress()}
      />
      <Card isList>
        <Row
          icon="locate-outline"
          label={t('addDevice.ownAddress')}
          description={ownAddresses.map((address) => address + portSuffix).join('\n')}
        />
      </Card>
    </Sheet>
  );
}
