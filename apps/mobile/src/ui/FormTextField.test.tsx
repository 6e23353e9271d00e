import { zodResolver } from '@hookform/resolvers/zod';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { renderUi } from '../../test/render-ui.tsx';
import { FormTextField } from './FormTextField.tsx';

const schema = z.object({ name: z.string().trim().min(2).max(4) });

function NameForm() {
  const { control } = useForm({ resolver: zodResolver(schema), defaultValues: { name: '' }, mode: 'onBlur' });
  return <FormTextField control={control} name="name" label="Nome" />;
}

test.each([
  [' ', 'Preencha este campo'],
  ['N', 'Confira este campo'],
  ['North', 'O texto está longo demais'],
])('the schema error for "%s" is translated to "%s"', async (text, expected) => {
  const { user } = await renderUi({ index: NameForm }, { locale: 'pt' });

  await user.type(screen.getByLabelText('Nome'), text);

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});
