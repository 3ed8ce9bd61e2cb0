import EmptyState from './EmptyState.js';
import WhenLoaded from './WhenLoaded.js';

const EmptyOnceLoaded = (props) => (
  <WhenLoaded>
    <EmptyState {...props} />
  </WhenLoaded>
);

export default EmptyOnceLoaded;
