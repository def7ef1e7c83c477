import { Utf8Encoder } from '@/widgets/ios/text-encoder';

Object.assign(globalThis, { TextEncoder: Utf8Encoder });
