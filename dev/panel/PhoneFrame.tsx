import { type ReactNode, useEffect, useRef } from 'react';
import { type Simulator, SIMULATOR_READY } from '../browser/simulator';
import { Icon } from '../screen/Icon';
import { PHONE_NAMES, type PhoneId } from './phones';

interface Props {
  id: PhoneId;
  selected: boolean;
  onAttach(id: PhoneId, simulator?: Simulator): void;
}

export function PhoneFrame({ id, selected, onAttach }: Props): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const frame = frameRef.current;
    const attach = (): void => onAttach(id, frame?.contentWindow?.simulator);
    attach();
    frame?.addEventListener(SIMULATOR_READY, attach);
    return () => {
      frame?.removeEventListener(SIMULATOR_READY, attach);
      onAttach(id);
    };
  }, [id, onAttach]);

  const address = `/?phone=${id}`;
  return (
    <figure className="phone" data-selected={selected}>
      <div className="bezel">
        <iframe ref={frameRef} title={PHONE_NAMES[id]} src={address} />
      </div>
      <figcaption>
        {PHONE_NAMES[id]}
        <a href={address}>
          <Icon name="arrow-expand" size={13} />
          Open alone
        </a>
      </figcaption>
    </figure>
  );
}
