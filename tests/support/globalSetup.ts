import { build } from './build';

export const setup = () => build('frontend', 'database');
