import { AppError } from '../../domain/AppError';
import { createI18n } from '../createI18n';
import { getErrorMessage } from '../getErrorMessage';

const { t } = createI18n({ getLanguageTags: () => ['en-GB'], getCountryCode: () => 'GB' });

it.each(['<b>Smith & Sons</b>', '{{name}}', '$t(common.cancel)', "$& $'"])(
  'quotes the folder name %s as it is',
  (name) => {
    const error = new AppError('folder_name_taken', 'duplicate name', { name });

    expect(getErrorMessage(t, error)).toBe(`There's already a folder called “${name}” here.`);
  },
);

it("hides an unexpected error's technical message", () => {
  expect(getErrorMessage(t, new Error('SQLITE_IOERR'))).toBe(t('errors.unexpected'));
});
