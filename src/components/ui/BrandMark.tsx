import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function BrandMark({ size }: { size: number }): ReactElement {
  const style = { width: size, height: size };
  return <Image aria-hidden source={require('../../../assets/images/splash.png')} style={style} />;
}
