import { currentProcess } from '../appProcess';
import { phone } from '../phone';

const app = currentProcess();

export default {
  getItem: (key: string) => app.call(() => phone.asyncStorage.get(key) ?? null),
  setItem: (key: string, value: string) => app.call(() => void phone.asyncStorage.set(key, value)),
  removeItem: (key: string) => app.call(() => void phone.asyncStorage.delete(key)),
};
