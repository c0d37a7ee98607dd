import type {Variant} from '@domain/catalogue/records';
import type {TypedLine} from '@domain/quotes/lines';
import type {Form} from '@shared/hooks';

export interface WithLines {
  lines?: TypedLine[];
}

export type LinesForm = Form<Required<WithLines>>;

/** A form seen as its lines alone. The form library's types cannot narrow a form themselves. */
export const asLinesForm = <Values extends WithLines>(form: Form<Values>) =>
  form as unknown as LinesForm;

export const lineOf = ({id, name, price}: Pick<Variant, 'id' | 'name' | 'price'>, qty = 1) => ({
  variantId: id,
  name,
  qty,
  unitPrice: price,
  discountPct: '0',
});

export const freeLine = (name = '', qty = 1) => ({
  variantId: null,
  name,
  qty,
  unitPrice: '',
  discountPct: '0',
});
