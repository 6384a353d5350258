import {nanoid} from '@reduxjs/toolkit';

/** Made once for each thing to create and sent with every try, so that a retry adds nothing. */
export const newClientId = () => nanoid();
