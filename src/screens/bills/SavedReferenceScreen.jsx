import { useState } from 'react';
import { Field, Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteSavedReferenceMutation,
  useSaveReferenceMutation,
} from '../../api/billsApi';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import ErrorNotice from '../../components/ErrorNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextField from '../../components/TextField';
import { BILLER_CATEGORIES } from './billerCategories';

const MAX_ALIAS_LENGTH = 40;

/** Renames or deletes `params.saved`, or adds it if it has no `id`. */
const SavedReferenceScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { saved } = route.params;
  const [saveReference, saving] = useSaveReferenceMutation();
  const [deleteReference, deletion] = useDeleteSavedReferenceMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const closeOnSuccess = ({ error }) => {
    if (!error && navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const validateAlias = alias =>
    alias?.trim() ? undefined : t('bills.saved.aliasRequired');

  const handleSave = ({ alias }) =>
    saveReference({ ...saved, alias }).then(closeOnSuccess);

  return (
    <Form initialValues={{ alias: saved.alias }} onSubmit={handleSave}>
      {({ handleSubmit, submitting }) => (
        <Screen
          footer={
            <Button
              isLoading={submitting}
              label={t('bills.saved.submit')}
              onPress={() => handleSubmit()}
            />
          }
          header={
            <ScreenHeader
              title={t(
                saved.id ? 'bills.saved.editHeader' : 'bills.saved.addHeader',
              )}
            />
          }
        >
          <ListGroup>
            <ListRow
              {...BILLER_CATEGORIES[saved.category]}
              subtitle={t('bills.scan.reference', {
                reference: saved.reference,
              })}
              title={saved.billerName}
            />
          </ListGroup>
          <Field
            autoCapitalize="sentences"
            component={TextField}
            hint={t('bills.saved.aliasHint')}
            label={t('bills.saved.aliasLabel')}
            maxLength={MAX_ALIAS_LENGTH}
            name="alias"
            onSubmitEditing={() => handleSubmit()}
            validate={validateAlias}
          />
          <ErrorNotice error={saving.error} />
          {saved.id && (
            <Button
              icon="trash-2"
              label={t('bills.saved.delete')}
              onPress={() => setIsConfirming(true)}
              variant="danger"
            />
          )}
          {isConfirming && (
            <ConfirmSheet
              confirmLabel={t('bills.saved.deleteConfirm')}
              dismissLabel={t('bills.saved.deleteDismiss')}
              error={deletion.error}
              icon="trash-2"
              isLoading={deletion.isLoading}
              message={t('bills.saved.deleteMessage')}
              onClose={() => setIsConfirming(false)}
              onConfirm={() => deleteReference(saved.id).then(closeOnSuccess)}
              title={t('bills.saved.deleteTitle', { alias: saved.alias })}
            />
          )}
        </Screen>
      )}
    </Form>
  );
};

export default SavedReferenceScreen;
