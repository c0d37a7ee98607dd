import type {Backend} from '../backend/Backend';
import type {Business} from '../backend/Business';
import type {Person} from '../backend/Person';
import type {WhatsappLine} from '../customers/WhatsappLine';

/** Casa Alpaca, a knitwear shop with two stores in Lima, as each feature's sample finds it. */
export interface Sample {
  backend: Backend;
  business: Business;
  agent: Person;
  secondAgent: Person;
  stockKeeper: Person;
  whatsapp: WhatsappLine;
}
