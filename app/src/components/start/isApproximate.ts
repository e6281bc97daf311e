import { limits } from '@work-photos/shared/limits';

export const isApproximate = ({ accuracy }: { accuracy: number | null }) =>
  accuracy !== null && accuracy > limits.exactFixMetres;
