import {describeTransportContract} from '../../test/contract/transportContract';

describeTransportContract('SimulatedRadio', radio => radio);
