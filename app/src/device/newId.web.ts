// `crypto.randomUUID` is missing on a page served over plain HTTP.
export { v4 as newId } from 'uuid';
