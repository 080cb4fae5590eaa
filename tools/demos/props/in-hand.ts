// The commonest `props`, ready to pass by name.
import { LEFT } from '@tools/demos/body/sides';
import { barbell, dumbbell, dumbbells } from '@tools/demos/props/free-weights';
import type { Rep } from '@tools/demos/scene/demo.types';

export const heldBarbell = ({ body }: Rep) => barbell(body);
export const twoDumbbells = ({ body }: Rep) => dumbbells(body);
export const leftDumbbell = ({ body }: Rep) => dumbbell(body.arm(LEFT));
